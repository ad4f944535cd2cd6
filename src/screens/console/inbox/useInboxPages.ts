import {useCallback, useMemo} from 'react';
import type {BatchSummary, ServerStatus} from '@/domain/api/batch';
import type {Page} from '@/domain/api/paging';
import {useRemote, type Remote} from '@/store/sessionHooks';

/**
 * Each reading brings every page that has been asked for, so the list keeps its
 * length and its place after Back, and a late page has nothing to be added to.
 */
export function useInboxPages(
  status: ServerStatus,
  businessId: string | undefined,
): {remote: Remote<Page<BatchSummary> & {pages: number}>; showMore(): void} {
  const wanted = useMemo(
    () => ({query: {status, businessId}, pages: 1}),
    [status, businessId],
  );
  const remote = useRemote(
    useCallback(
      async api => {
        const {query, pages} = wanted;
        let read = await api.inbox(query);
        for (let page = 1; page < pages && read.next; page++) {
          const more = await api.inbox({...query, cursor: read.next});
          read = {...more, items: [...read.items, ...more.items]};
        }
        return {...read, pages};
      },
      [wanted],
    ),
  );
  return {
    remote,
    showMore() {
      wanted.pages = (remote.data?.pages ?? 0) + 1;
      remote.retry();
    },
  };
}
