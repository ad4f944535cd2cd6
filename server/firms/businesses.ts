import {Refusal} from '@/domain/problem';
import type {Context} from '../context';
import type {Db} from '../db/tables';

/**
 * Whatever changes a business's batches or files starts its transaction here.
 * Writing to the row locks it, so such changes take turns across processes.
 */
export const lockBusiness = (tx: Db, id: string) =>
  tx
    .updateTable('businesses')
    .set(eb => ({storedBytes: eb.ref('storedBytes')}))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export type LockedBusiness = Awaited<ReturnType<typeof lockBusiness>>;

export async function chargeStorage(
  {storageBytes}: Context,
  tx: Db,
  business: LockedBusiness,
  bytes: number,
): Promise<void> {
  const storedBytes = business.storedBytes + bytes;
  if (storedBytes > storageBytes) {
    throw new Refusal('api.storageFull', {limit: storageBytes});
  }
  await tx
    .updateTable('businesses')
    .set({storedBytes})
    .where('seq', '=', business.seq)
    .execute();
}
