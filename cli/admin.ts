import {existsSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {Command} from 'commander';
import {
  createFirm,
  createStaff,
  findFirm,
  listFirms,
  listLogins,
  removeStaff,
  resetPassword,
} from '~/server/admin';
import {openContext, type Context} from '~/server/context';
import {SQLITE_FILE} from '~/server/db/open';
import type {Login} from '@/domain/api/auth';
import type {OwnFirm} from '@/domain/api/firm';
import {exportCommand} from './adminExport';
import {DATABASE_HELP, dataOption, dataOptions} from './options';

function printFirm({id, name, inviteCode}: OwnFirm): void {
  console.log(`Firm:        ${name}`);
  console.log(`Id:          ${id}`);
  console.log(`Invite code: ${inviteCode}`);
}

function printLogin({email, password}: Login): void {
  console.log(`Email:       ${email}`);
  console.log(`Password:    ${password}`);
  console.log('The password is shown only this once.');
}

async function list(context: Context): Promise<void> {
  const firms = await listFirms(context);
  for (const firm of firms) {
    printFirm(firm);
    for (const {email, businessName} of await listLogins(context, firm.id)) {
      console.log(
        businessName
          ? `Client:      ${email} (${businessName})`
          : `Staff:       ${email}`,
      );
    }
    console.log();
  }
  console.log(`Firms: ${firms.length}`);
}

export function adminCommand(): Command {
  const admin = new Command('admin')
    .description(
      'manage firms and logins, and export slips; the server may be running',
    )
    .addOption(dataOption())
    .configureHelp({showGlobalOptions: true})
    .addHelpText('afterAll', DATABASE_HELP);

  async function run(
    work: (context: Context) => Promise<void>,
    {mayCreate = false} = {},
  ): Promise<void> {
    const data = dataOptions(admin.opts().data);
    const file = resolve(join(data.dataDir, SQLITE_FILE));
    if (!mayCreate && !data.databaseUrl && !existsSync(file)) {
      throw new Error(
        `There is no database at ${file}. Give --data, or begin with \`admin create-firm\`.`,
      );
    }
    const context = await openContext(data);
    console.log(`Database:    ${data.databaseUrl ? 'PostgreSQL' : file}`);
    await work(context).finally(() => context.db.destroy());
  }

  admin
    .command('create-firm <name>')
    .description('make a firm and print its invite code')
    .action((name: string) =>
      run(async context => printFirm(await createFirm(context, name)), {
        mayCreate: true,
      }),
    );

  admin
    .command('create-staff <email>')
    .description('make a staff login and print its password')
    .option('--firm <firm>', 'id, name or invite code, if there are several')
    .action((email: string, flags: {firm?: string}) =>
      run(async context => {
        const firm = await findFirm(context, flags.firm);
        printLogin(await createStaff(context, firm.id, email));
      }),
    );

  admin
    .command('remove-staff <email>')
    .description('end a staff login; its templates and decisions stay')
    .action((email: string) =>
      run(async context =>
        console.log(`Removed:     ${await removeStaff(context, email)}`),
      ),
    );

  admin
    .command('reset-password <email>')
    .description('give any login a new password and sign it out everywhere')
    .action((email: string) =>
      run(async context => printLogin(await resetPassword(context, email))),
    );

  admin
    .command('list')
    .description('show firms, invite codes, staff and clients')
    .action(() => run(list));

  return admin.addCommand(exportCommand(run).copyInheritedSettings(admin));
}
