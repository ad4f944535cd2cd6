import {addedAccounts, type ClientAccount} from '@/domain/api/firm';
import {MAX_ACCOUNTS} from '@/domain/api/limits';
import type {Page} from '@/domain/api/paging';
import type {Account} from '@/domain/chart/account';
import {byId} from '@/domain/memo';
import {Refusal} from '@/domain/problem';
import type {Context} from '../context';
import {inChunks, toPage, type Paging} from '../db/queries';
import type {Db} from '../db/tables';

/** Remembers the accounts that a business added, under their latest names. */
export async function noteAccounts(
  tx: Db,
  businessId: string,
  accounts: readonly Account[],
): Promise<void> {
  const rows = Array.from(byId(addedAccounts(accounts)), ([id, account]) => ({
    businessId,
    id,
    content: JSON.stringify(account),
  }));
  if (rows.length === 0) {
    return;
  }
  const known = await tx
    .selectFrom('clientAccounts')
    .select(['id', 'content'])
    .where('businessId', '=', businessId)
    .execute();
  if (new Set([...known, ...rows].map(row => row.id)).size > MAX_ACCOUNTS) {
    throw new Refusal('api.tooManyAccounts', {limit: MAX_ACCOUNTS});
  }
  const changed = rows.filter(
    row => byId(known).get(row.id)?.content !== row.content,
  );
  for (const chunk of inChunks(changed)) {
    await tx
      .insertInto('clientAccounts')
      .values(chunk)
      .onConflict(conflict =>
        conflict
          .columns(['businessId', 'id'])
          .doUpdateSet(eb => ({content: eb.ref('excluded.content')})),
      )
      .execute();
  }
}

export const accountsOfClients = (db: Db, firmId: string) =>
  db
    .selectFrom('clientAccounts')
    .innerJoin('businesses', 'businesses.id', 'businessId')
    .where('firmId', '=', firmId);

export async function listClientAccounts(
  {db}: Context,
  firmId: string,
  {cursor = '0', limit}: Paging,
): Promise<Page<ClientAccount>> {
  const rows = await accountsOfClients(db, firmId)
    .select(['clientAccounts.seq', 'content', 'businessId', 'name'])
    .where('clientAccounts.seq', '>', +cursor)
    .orderBy('clientAccounts.seq')
    .limit(limit + 1)
    .execute();
  const {items, next} = toPage(rows, limit);
  return {
    items: items.map(({content, businessId, name}) => ({
      ...JSON.parse(content),
      businessId,
      businessName: name,
    })),
    next,
  };
}
