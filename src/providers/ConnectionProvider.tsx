import {useEffect} from 'react';
import type {PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {routes} from '@hallkeep/contract';
import type {Api} from '../api/Api';
import type {AppDispatch} from '../store/createStore';
import {useAppDispatch, useIsOffline} from '../store/hooks';
import {refetchTopics} from '../store/queries/serverQueries';
import {reachabilityFound} from '../store/slices/connectionSlice';
import {useDevice} from './deviceContext';

const PROBE_MS = 3000;

/** Probes overlap, so a late failure must not undo a newer success. */
const probeServer = (dispatch: AppDispatch, _: unknown, api: Api) =>
  api.call(routes.health, {}).then(
    () => dispatch(reachabilityFound(true)),
    () => {},
  );

/** Finds the way back online, and refetches after any time away. */
export function ConnectionProvider({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const {watchNetwork} = useDevice();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      watchNetwork(isUp =>
        isUp ? dispatch(probeServer) : dispatch(reachabilityFound(false)),
      ),
    [dispatch, watchNetwork],
  );

  useEffect(() => {
    if (!isOffline) {
      return;
    }
    const timer = setInterval(() => dispatch(probeServer), PROBE_MS);
    return () => {
      clearInterval(timer);
      dispatch(refetchTopics());
    };
  }, [dispatch, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(refetchTopics());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  return children;
}
