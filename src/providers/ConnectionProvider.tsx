import {useEffect} from 'react';
import type {PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {routes} from '@hallkeep/contract';
import {callServer} from '../store/callServer';
import type {AppDispatch} from '../store/createStore';
import {useAppDispatch, useIsOffline} from '../store/hooks';
import {refetchTopics} from '../store/queries/serverQueries';
import {reachabilityFound} from '../store/slices/connectionSlice';
import {useDevice} from './deviceContext';

const PROBE_MS = 3000;

const probe = (dispatch: AppDispatch) =>
  dispatch(callServer(api => api.call(routes.health, {}))).catch(() => {});

/** Finds the way back online, and refetches after any time away. */
export function ConnectionProvider({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const {watchNetwork} = useDevice();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      watchNetwork(isUp =>
        isUp ? probe(dispatch) : dispatch(reachabilityFound(false)),
      ),
    [dispatch, watchNetwork],
  );

  useEffect(() => {
    if (!isOffline) {
      return;
    }
    const timer = setInterval(() => probe(dispatch), PROBE_MS);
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
