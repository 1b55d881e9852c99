import {useCallback, useContext, useMemo} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import type {ReplyOf, Route} from '@hallkeep/contract';
import type {Failure} from '../../api/ApiError';
import {WorkspaceContext} from '../../providers/workspaceContext';
import type {RootState} from '../createStore';
import {useAppDispatch, useAppSelector} from '../hooks';
import {createReadSelectors} from './createReadSelectors';
import type {RouteInput} from './routeInput';
import {serverQueries} from './serverQueries';
import type {Read} from './serverQueries';

export interface Reading<Data> {
  /** The latest reply, or until one comes, the last that was cached. */
  data?: Data;
  failure?: Failure;
  /** A selector, so that an unchanged reply re-renders only what uses its time. */
  selectUpdatedAt?(state: RootState): number | undefined;
  refresh(): Promise<unknown>;
}

const fetchRead = (read: Read, {subscribe}: {subscribe: boolean}) =>
  serverQueries.endpoints.read.initiate(read, {subscribe, forceRefetch: true});

/** The result keeps its reference while the content of `input` is unchanged. */
function useStableRead({path}: Route, input: object | null) {
  const workspace = useContext(WorkspaceContext);
  const role = path.includes('workspaceId') ? workspace?.role : undefined;
  const json = JSON.stringify(
    input && {path, role, input: {workspaceId: workspace?.id, ...input}},
  );
  return useMemo(() => JSON.parse(json) as Read | null, [json]);
}

/**
 * Reads a route while the screen is in focus, and again whenever one of its
 * topics changes. A null input reads nothing.
 */
export function useRead<R extends Route & {method: 'GET'}>(
  route: R,
  input: RouteInput<R> | null,
): Reading<ReplyOf<R>> {
  const dispatch = useAppDispatch();
  const read = useStableRead(route, input);

  useFocusEffect(
    useCallback(() => {
      const subscription = read && dispatch(fetchRead(read, {subscribe: true}));
      return () => subscription?.unsubscribe();
    }, [dispatch, read]),
  );

  const selectors = useMemo(() => createReadSelectors(read), [read]);
  const data = useAppSelector(selectors.selectData) as ReplyOf<R> | null;
  return {
    data: data ?? undefined,
    failure: useAppSelector(selectors.selectFailure),
    selectUpdatedAt: selectors.selectUpdatedAt,
    refresh: async () => read && dispatch(fetchRead(read, {subscribe: false})),
  };
}

/** When the data of `reading` was fetched. */
export const useUpdatedAt = (reading?: Reading<unknown>) =>
  useAppSelector(state => reading?.selectUpdatedAt?.(state));
