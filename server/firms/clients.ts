import type {Client} from '@/domain/api/firm';
import type {Page} from '@/domain/api/paging';
import {Refusal} from '@/domain/problem';
import {randomPassword} from '../auth/secrets';
import {setPassword} from '../auth/users';
import type {Context} from '../context';
import {toPage, type Paging} from '../db/queries';

const withLogins = ({db}: Context) =>
  db.selectFrom('businesses').innerJoin('users', 'users.id', 'userId');

/** With `formerFirmId`, those that the firm unlinked and that have not linked since. */
export async function listClients(
  context: Context,
  firmId: string,
  {cursor = '0', limit}: Paging,
  link: 'firmId' | 'formerFirmId' = 'firmId',
): Promise<Page<Client>> {
  const rows = await withLogins(context)
    .where(`businesses.${link}`, '=', firmId)
    .selectAll('businesses')
    .select(eb => {
      const batches = eb
        .selectFrom('batches')
        .whereRef('batches.businessId', '=', 'businesses.id')
        .where('batches.firmId', '=', firmId);
      return [
        'email',
        batches
          .select(eb.fn.countAll<number>().as('count'))
          .where('status', '=', 'submitted')
          .$asScalar()
          .$notNull()
          .as('waiting'),
        batches
          .select('submittedAt')
          .orderBy('batches.seq', 'desc')
          .limit(1)
          .as('lastSubmittedAt'),
      ];
    })
    .where('seq', '>', +cursor)
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit);
}

/** Also for an unlinked client, who needs the login to link again and has no other firm to ask. */
export async function resetClientPassword(
  context: Context,
  firmId: string,
  businessId: string,
): Promise<string> {
  const user = await withLogins(context)
    .select(['users.id', 'email'])
    .where(eb => eb.or({'businesses.firmId': firmId, formerFirmId: firmId}))
    .where('businesses.id', '=', businessId)
    .executeTakeFirstOrThrow(() => new Refusal('api.notFound'));
  const password = randomPassword();
  await setPassword(context, user, password);
  return password;
}

export async function unlinkClient({db}: Context, firmId: string, id: string) {
  await db
    .updateTable('businesses')
    .set({firmId: null, formerFirmId: firmId})
    .where(eb => eb.and({id, firmId}))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('api.notFound'));
}
