import {checkOwnBooks} from '@/domain/api/auth';
import type {Firm, Link} from '@/domain/api/firm';
import {Refusal} from '@/domain/problem';
import type {Caller} from '../auth/sessions';
import {inviteQuotas, throttled} from '../auth/throttle';
import {latestBatchId} from '../batches/read';
import {timestamp, type Context} from '../context';
import {lockBusiness} from './businesses';
import {noteAccounts} from './clientAccounts';
import {firmWithCode} from './firms';

/** Linking again to the same firm is harmless, and refreshes the name and accounts. */
export async function link(
  context: Context,
  caller: Caller,
  {inviteCode, business, accounts = []}: Link,
  ip: string,
): Promise<Firm> {
  const firm = await throttled(context, inviteQuotas(ip), () =>
    firmWithCode(context, inviteCode),
  );
  const id = business?.id ?? caller.businessId;
  if (!id) {
    throw new Refusal('api.malformed', {
      detail: 'body.business: needed at the first link',
    });
  }
  const {userId} = caller;
  const linked = {
    firmId: firm.id,
    formerFirmId: null,
    linkedAt: timestamp(context),
  };
  await context.db.transaction().execute(async tx => {
    if (business && !caller.businessId) {
      await tx
        .insertInto('businesses')
        .values({...business, ...linked, userId})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    const bound = await tx
      .selectFrom('businesses')
      .select('id')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(() => new Refusal('api.booksTaken'));
    checkOwnBooks({...caller, businessId: bound.id}, id);
    const {firmId, name, fiscalStartMonth} = await lockBusiness(tx, id);
    if (firmId && firmId !== firm.id) {
      throw new Refusal('api.alreadyLinked', {firm: caller.firmName ?? ''});
    }
    // Sent numbers rest on the fiscal start, and restored books may bring an older one.
    const numbered = await latestBatchId(tx, id);
    await tx
      .updateTable('businesses')
      .set({
        name,
        ...business,
        ...(numbered && {fiscalStartMonth}),
        ...(!firmId && linked),
      })
      .where('id', '=', id)
      .execute();
    await noteAccounts(tx, id, accounts);
  });
  return firm;
}
