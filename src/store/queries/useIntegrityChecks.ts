import {useCallback, useEffect, useState} from 'react';
import {routes} from '@hallkeep/contract';
import type {HistoryReport} from '@hallkeep/contract';
import type {Api} from '../../api/Api';
import {failureOf} from '../../api/ApiError';
import {callServer} from '../callServer';
import {useAppDispatch} from '../hooks';
import type {Reading} from './useRead';

// Keeps each request to a few seconds, however long the log is.
const ENTRIES_PER_REQUEST = 100_000;

/** Runs `check` on mount and on refresh. It bypasses the cache, where an old result would pass for a new one. */
function useCheck<Report>(
  check: (api: Api, signal: AbortSignal) => Promise<Report>,
): Reading<Report> {
  const dispatch = useAppDispatch();
  const [runCount, setRunCount] = useState(0);
  const [result, setResult] = useState<Partial<Reading<Report>>>({});

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    dispatch(callServer(api => check(api, signal)))
      .then(
        data => ({data}),
        (error: unknown) => ({failure: failureOf(error)}),
      )
      .then(outcome => signal.aborted || setResult(outcome));
    return () => controller.abort();
  }, [check, dispatch, runCount]);

  async function refresh() {
    setResult({});
    setRunCount(count => count + 1);
  }
  return {...result, refresh};
}

export function useBooksCheck(workspaceId: string) {
  const checkBooks = useCallback(
    (api: Api) => api.call(routes.checkBooks, {workspaceId}),
    [workspaceId],
  );
  return useCheck(checkBooks);
}

/** `progress` is the latest partial report, while more requests remain. */
export function useHistoryCheck(workspaceId: string) {
  const [progress, setProgress] = useState<HistoryReport>();
  const verifyHistory = useCallback(
    async (api: Api, signal: AbortSignal) => {
      const verifyFrom = (sealNumber: number) =>
        api.call(routes.verifyHistory, {
          workspaceId,
          query: {fromSeal: sealNumber, maxEntries: ENTRIES_PER_REQUEST},
        });

      setProgress(undefined);
      let fromSeal = 1;
      let report = await verifyFrom(fromSeal);
      while (report.nextSeal && report.nextSeal > fromSeal && !signal.aborted) {
        setProgress(report);
        fromSeal = report.nextSeal;
        const next = await verifyFrom(fromSeal);
        report = {...next, lateSealAt: next.lateSealAt ?? report.lateSealAt};
      }
      return report;
    },
    [workspaceId],
  );
  return {...useCheck(verifyHistory), progress};
}
