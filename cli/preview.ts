import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {Command} from 'commander';
import * as z from 'zod';
import {buildPreview} from '~/preview/build';
import type {PreviewConfig} from '~/preview/config';
import {servePreview} from '~/preview/serve';
import {seedOf} from '~/support/cases/caseBooks';
import {faultOf, readCaseFile} from '~/support/cases/caseFile';
import {seedDemoFirm} from '~/server/demo';
import {startServer} from '~/server/start';
import {daySchema} from '@/domain/calendar';
import {portOption} from './options';

/** Both cli/ and dist/ stand directly in the package. */
const ROOT = path.resolve(__dirname, '..');

interface Flags {
  port: number;
  books?: string;
  data: string;
}

/** Storage is named after the file's content, so a reload keeps what was added to it. */
function caseConfig(file: string): PreviewConfig {
  try {
    const {today, books} = z
      .object({today: daySchema, books: z.unknown()})
      .parse(readCaseFile(file));
    const hash = createHash('sha256').update(readFileSync(file)).digest('hex');
    return {
      storageName: `case-${hash.slice(0, 16)}`,
      today,
      seed: seedOf(books),
    };
  } catch (error) {
    throw new Error(`${file} is not a books case: ${faultOf(error)}`);
  }
}

/** The browser remembers the addresses, so they follow --port wherever they can. */
async function nextTo<T>(
  port: number,
  offset: number,
  listen: (port: number) => Promise<T>,
): Promise<T> {
  try {
    return await listen(port && (port + offset) % 65536);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    return listen(0);
  }
}

async function preview({port, books, data}: Flags): Promise<void> {
  const config = books ? caseConfig(books) : {storageName: 'books'};
  if (existsSync(path.join(ROOT, 'App.tsx'))) {
    console.log('Building the app…');
    await buildPreview(ROOT);
  }
  const folder = path.join(ROOT, 'dist/preview');
  const server = await nextTo(port, 2000, at =>
    startServer({dataDir: data, port: at}),
  );
  const firm = await seedDemoFirm(server);
  const suggestedServer = server.address;
  const staffSide = await nextTo(port, 1000, at =>
    servePreview(folder, at, {storageName: 'staff', suggestedServer}),
  );
  const app = await servePreview(folder, port, {...config, suggestedServer});
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () =>
      Promise.all([app, staffSide, server].map(each => each.close())),
    );
  }
  console.log(`App:          ${app.address}
Staff side:   ${staffSide.address}
Firm server:  ${server.address} (${firm.name})
Invite code:  ${firm.inviteCode}
Staff login:  ${firm.staff.email} / ${firm.staff.password}`);
}

export const previewCommand = (): Command =>
  new Command('preview')
    .description('try the app in a browser, with a demonstration firm')
    .addOption(portOption(5173))
    .option(
      '--books <file>',
      "open a case file's books, on its day, in storage of their own",
    )
    .option(
      '--data <folder>',
      "folder for the demonstration firm's data",
      'data/preview',
    )
    .action(preview);
