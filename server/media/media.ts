import {createHash} from 'node:crypto';
import {checkOwnBooks, linkedFirmOf, type Profile} from '@/domain/api/auth';
import {refuse} from '@/domain/api/errors';
import {splitMediaKey, type StoredMedia} from '@/domain/api/media';
import {sizeProblem, uploadProblem} from '@/domain/api/mediaRules';
import {Refusal} from '@/domain/problem';
import {HEAD_BYTES} from '@/domain/receipts/fileKind';
import type {Context} from '../context';
import {inChunks} from '../db/queries';
import {chargeStorage, lockBusiness} from '../firms/businesses';

/** The keys that are not wholly there, in the database and on the disk. */
export async function missingMedia(
  {db, media}: Context,
  businessId: string,
  keys: readonly string[],
): Promise<string[]> {
  const missing = new Set(keys);
  for (const chunk of inChunks(keys)) {
    const rows = await db
      .selectFrom('media')
      .select(['key', 'bytes'])
      .where('key', 'in', chunk)
      .where('businessId', '=', businessId)
      .execute();
    const sizes = await Promise.all(rows.map(row => media.sizeOf(row.key)));
    rows
      .filter((row, at) => row.bytes === sizes[at])
      .forEach(row => missing.delete(row.key));
  }
  return [...missing];
}

export async function storeMedia(
  context: Context,
  caller: Profile,
  upload: {key: string; mime: string; body: AsyncIterable<Buffer>},
): Promise<StoredMedia> {
  const {db, media, storageBytes} = context;
  const {key, mime, body} = upload;
  const {businessId} = splitMediaKey(key);
  checkOwnBooks(caller, businessId);
  linkedFirmOf(caller);
  const before = await db
    .selectFrom('businesses')
    .leftJoin('media', join => join.on('key', '=', key))
    .select(['storedBytes', 'key'])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
  const room = before.key ? Infinity : storageBytes - before.storedBytes;

  let bytes = 0;
  async function* checked() {
    const hash = createHash('sha256');
    let head = Buffer.alloc(0);
    for await (const chunk of body) {
      if (bytes < HEAD_BYTES) {
        head = Buffer.concat([head, chunk]);
      }
      bytes += chunk.length;
      refuse(sizeProblem(bytes));
      if (bytes > room) {
        throw new Refusal('api.storageFull', {limit: storageBytes});
      }
      hash.update(chunk);
      yield chunk;
    }
    refuse(uploadProblem({key, mime}, {head, sha256: hash.digest('hex')}));
  }
  await media.receive(checked(), keepAs =>
    db.transaction().execute(async tx => {
      const business = await lockBusiness(tx, businessId);
      const added = await tx
        .insertInto('media')
        .values({key, businessId, mime, bytes})
        .onConflict(conflict => conflict.doNothing())
        .returning('key')
        .executeTakeFirst();
      if (added) {
        await chargeStorage(context, tx, business, bytes);
      }
      // After the quota, so that a refusal leaves no file; before the commit, so that no row lacks one.
      await keepAs(key);
    }),
  );
  return {key, mime, bytes};
}

/** For its own business, and for a firm that received it in a batch. */
export async function readMedia(
  {db, media}: Context,
  caller: Profile,
  key: string,
) {
  const row = await db
    .selectFrom('media')
    .select(['mime', 'bytes'])
    .where('key', '=', key)
    .where(eb =>
      caller.role === 'bookkeeper'
        ? eb('businessId', '=', caller.businessId ?? '')
        : eb.exists(
            eb
              .selectFrom('batchMedia')
              .innerJoin('batches', 'seq', 'batchSeq')
              .select('seq')
              .where('batchMedia.key', '=', key)
              .where('firmId', '=', linkedFirmOf(caller)),
          ),
    )
    .executeTakeFirst();
  if (!row || (await media.sizeOf(key)) !== row.bytes) {
    throw new Refusal('api.notFound');
  }
  return {...row, stream: await media.read(key)};
}
