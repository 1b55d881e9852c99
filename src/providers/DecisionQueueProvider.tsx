import {useEffect} from 'react';
import type {PropsWithChildren} from 'react';
import {useAppDispatch, useAppSelector, useIsOffline} from '../store/hooks';
import {selectOwnDecisions} from '../store/slices/decisionQueueSlice';
import {flushDecisions} from '../store/visitorDecisions';

const RETRY_INTERVAL_MS = 5000;

/** Sends queued visitor decisions whenever the server is reachable. */
export function DecisionQueueProvider({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const pendingCount = useAppSelector(selectOwnDecisions).pending.length;

  useEffect(() => {
    if (isOffline || pendingCount === 0) {
      return;
    }
    const flush = () => dispatch(flushDecisions());
    flush();
    const timer = setInterval(flush, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline, pendingCount]);

  return children;
}
