import {useMemo, useState} from 'react';
import {useAttempt} from '@/components/useAttempt';
import {allPages} from '@/domain/api/paging';
import {fromSummary, type Batch} from '@/domain/sending/batch';
import {findBatch} from '@/domain/sending/batchLog';
import {useBooksPart} from '@/store/hooks';
import {useGetFirmApi} from '@/store/sessionHooks';

/** Newest first: the stored batches, then on request those that only the server still lists. */
export function useBatchLog() {
  const history = useBooksPart('history');
  const getApi = useGetFirmApi();
  const {run, busy, error} = useAttempt();
  const [earlier, setEarlier] = useState<Batch[]>();
  const batches = useMemo(
    () => [
      ...history.batches.slice().reverse(),
      ...(earlier ?? []).filter(({id}) => !findBatch(history, id)),
    ],
    [history, earlier],
  );
  const showEarlier = () =>
    run(async () =>
      setEarlier((await allPages(getApi().batches)).map(fromSummary)),
    );
  const hasEarlier = !!history.knownUpTo && !earlier;
  return {batches, hasEarlier, showEarlier, busy, error};
}
