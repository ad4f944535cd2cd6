import {useCallback, useEffect, useState} from 'react';
import {problemOf, type Problem} from '@/domain/problem';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {useAppDispatch, useAppSelector} from './hooks';
import {firmApi} from './session';

/** For handlers: `await getApi().acceptBatch(id)`. */
export function useGetFirmApi(): () => FirmApi {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(firmApi()), [dispatch]);
}

/** `remote.data ? … : <Pending {...remote} />` */
export interface Remote<Data> {
  /** Stays while it is read again, and when that fails. */
  data: Data | undefined;
  problem: Problem | null;
  loading: boolean;
  retry(): void;
  /** Shows what a change of the caller's own has answered. */
  setData(data: Data): void;
}

type Load<Data> = (api: FirmApi) => Promise<Data>;

/** Reads from the server, and again after a new sign-in. Keep `load` stable with `useCallback`. */
export function useRemote<Data>(load: Load<Data>): Remote<Data> {
  const getApi = useGetFirmApi();
  const generation = useAppSelector(state => state.firm.generation);
  const [attempt, setAttempt] = useState(0);
  const [read, setRead] = useState<{load: Load<Data>; data: Data}>();
  const [problem, setProblem] = useState<Problem | null>(null);
  const [loading, setLoading] = useState(true);
  useEffect(() => {
    let wanted = true;
    setProblem(null);
    setLoading(true);
    void Promise.resolve()
      .then(() => load(getApi()))
      .then(
        data => wanted && setRead({load, data}),
        error => wanted && setProblem(problemOf(error)),
      )
      .then(() => wanted && setLoading(false));
    return () => {
      wanted = false;
    };
  }, [load, getApi, generation, attempt]);
  return {
    data: read?.load === load ? read.data : undefined,
    problem,
    loading,
    retry: useCallback(() => setAttempt(n => n + 1), []),
    // A late answer for an earlier `load` must not displace the present one's data.
    setData: useCallback(
      data =>
        setRead(shown => (shown && shown.load !== load ? shown : {load, data})),
      [load],
    ),
  };
}
