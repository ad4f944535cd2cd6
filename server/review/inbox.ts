import type {Profile} from '@/domain/api/auth';
import type {BatchSummary, InboxQuery} from '@/domain/api/batch';
import type {Page} from '@/domain/api/paging';
import {batchesOf} from '../batches/read';
import type {Context} from '../context';
import {toPage, type Paging} from '../db/queries';
import {summaryOf} from './summary';

/** Waiting batches are worked through from the oldest, and decided ones looked up from the newest. */
export async function inbox(
  {db}: Context,
  caller: Profile,
  {cursor, limit, businessId, status}: InboxQuery & Paging,
): Promise<Page<BatchSummary>> {
  const decided = status === 'accepted' || status === 'returned';
  const rows = await batchesOf(db, caller)
    .where(eb => eb.and({businessId, status}))
    .$if(!!cursor, query =>
      query.where('seq', decided ? '<' : '>', Number(cursor)),
    )
    .orderBy('seq', decided ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(summaryOf), limit);
}
