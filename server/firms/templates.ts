import {linkedFirmOf, type Profile} from '@/domain/api/auth';
import {isDefaultAccount, type Publication} from '@/domain/api/firm';
import {
  checkWithdrawal,
  published,
  type StoredTemplate,
} from '@/domain/api/publishing';
import {accountsOf, type Template} from '@/domain/guided/template';
import {byId} from '@/domain/memo';
import {timestamp, type Context} from '../context';
import type {Db} from '../db/tables';
import {accountsOfClients} from './clientAccounts';

const liveTemplates = (db: Db, firmId: string) =>
  db
    .selectFrom('templates')
    .where('firmId', '=', firmId)
    .where('withdrawnAt', 'is', null);

/** A template for an account that one client added is hidden from the other clients. */
export async function listTemplates(
  {db}: Context,
  caller: Profile,
  accountId?: string,
): Promise<Template[]> {
  const rows = await liveTemplates(db, linkedFirmOf(caller))
    .leftJoin('clientAccounts as own', join =>
      join
        .onRef('own.id', '=', 'accountId')
        .on('own.businessId', '=', caller.businessId ?? ''),
    )
    .select(['accountId', 'templates.content', 'own.id as ownId'])
    .orderBy('templates.seq')
    .execute();
  return rows
    .filter(row => !accountId || row.accountId === accountId)
    .filter(
      row =>
        caller.role === 'firmStaff' ||
        row.ownId ||
        isDefaultAccount(row.accountId),
    )
    .map(row => JSON.parse(row.content));
}

/** Makes two editors take turns, across processes too. */
export const lockFirm = (tx: Db, firmId: string): Promise<unknown> =>
  tx
    .updateTable('firms')
    .set(eb => ({name: eb.ref('name')}))
    .where('id', '=', firmId)
    .execute();

async function lockTemplate(
  tx: Db,
  firmId: string,
  id: string,
): Promise<StoredTemplate | undefined> {
  await lockFirm(tx, firmId);
  const row = await tx
    .selectFrom('templates')
    .select(['content', 'withdrawnAt'])
    .where(eb => eb.and({firmId, id}))
    .executeTakeFirst();
  return (
    row && {template: JSON.parse(row.content), withdrawn: !!row.withdrawnAt}
  );
}

export const publishTemplate = (
  {db}: Context,
  firmId: string,
  publication: Publication,
): Promise<Template> =>
  db.transaction().execute(async tx => {
    const {id, accountId} = publication;
    const stored = await lockTemplate(tx, firmId, id);
    const {count} = await liveTemplates(tx, firmId)
      .select(eb => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    const named = accountsOf(publication);
    const added = await accountsOfClients(tx, firmId)
      .select('clientAccounts.id')
      .where('clientAccounts.id', 'in', named)
      .execute();
    const template = published(publication, {
      id: firmId,
      stored,
      templateCount: count,
      knowsAccount: named.every(
        each => isDefaultAccount(each) || byId(added).has(each),
      ),
    });
    const {version} = template;
    const changes = {accountId, version, content: JSON.stringify(template)};
    await tx
      .insertInto('templates')
      .values({firmId, id, ...changes})
      .onConflict(conflict =>
        conflict.columns(['firmId', 'id']).doUpdateSet(changes),
      )
      .execute();
    return template;
  });

export const withdrawTemplate = (
  context: Context,
  firmId: string,
  id: string,
  version: number,
): Promise<void> =>
  context.db.transaction().execute(async tx => {
    checkWithdrawal(await lockTemplate(tx, firmId, id), version);
    await tx
      .updateTable('templates')
      .set({withdrawnAt: timestamp(context)})
      .where(eb => eb.and({firmId, id}))
      .execute();
  });
