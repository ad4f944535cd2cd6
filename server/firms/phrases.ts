import {linkedFirmOf, type Profile} from '@/domain/api/auth';
import {isDefaultAccount} from '@/domain/api/firm';
import {publishedPhrases} from '@/domain/api/publishing';
import {
  noFirmPhrases,
  type FirmPhrases,
  type PhrasePublication,
} from '@/domain/guided/firmPhrases';
import {byId} from '@/domain/memo';
import type {Context} from '../context';
import type {Db} from '../db/tables';
import {lockFirm} from './templates';

async function storedPhrases(db: Db, firmId: string): Promise<FirmPhrases> {
  const row = await db
    .selectFrom('firmPhrases')
    .select(['version', 'content'])
    .where('firmId', '=', firmId)
    .executeTakeFirst();
  return row
    ? {firmId, version: row.version, phrases: JSON.parse(row.content)}
    : noFirmPhrases(firmId);
}

/** A phrase for an account that one client added is hidden from the other clients. */
export async function listPhrases(
  {db}: Context,
  caller: Profile,
): Promise<FirmPhrases> {
  const stored = await storedPhrases(db, linkedFirmOf(caller));
  if (caller.role === 'firmStaff' || stored.phrases.length === 0) {
    return stored;
  }
  const own = await db
    .selectFrom('clientAccounts')
    .select('id')
    .where('businessId', '=', caller.businessId ?? '')
    .execute();
  const phrases = stored.phrases.filter(
    ({accountId}) =>
      !accountId || isDefaultAccount(accountId) || byId(own).has(accountId),
  );
  return {...stored, phrases};
}

export const publishPhrases = (
  {db}: Context,
  firmId: string,
  publication: PhrasePublication,
): Promise<FirmPhrases> =>
  db.transaction().execute(async tx => {
    await lockFirm(tx, firmId);
    const next = publishedPhrases(publication, await storedPhrases(tx, firmId));
    const row = {version: next.version, content: JSON.stringify(next.phrases)};
    await tx
      .insertInto('firmPhrases')
      .values({firmId, ...row})
      .onConflict(conflict => conflict.column('firmId').doUpdateSet(row))
      .execute();
    return next;
  });
