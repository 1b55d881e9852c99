import {useMemo, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReplyOf, Route} from '@hallkeep/contract';
import type {Failure} from '../../api/ApiError';
import {useAppDispatch, useAppSelector} from '../hooks';
import {useWorkspaceId} from './routeInput';
import type {RouteInput} from './routeInput';
import {isWithheld, keyOf, serverQueries} from './serverQueries';

export interface Reading<Data> {
  /** The latest reply, or until one comes, the last that was cached. */
  data?: Data;
  failure?: Failure;
  updatedAt?: number;
  refresh(): Promise<unknown>;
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
  const workspaceId = useWorkspaceId();
  const read = input && {path: route.path, input: {workspaceId, ...input}};
  const key = read && keyOf(read);

  const isFocused = useIsFocused();
  const query = serverQueries.useReadQuery((isFocused && read) || skipToken);
  const failure = query.isError ? (query.error as Failure) : undefined;

  // Outlives the subscription, which ends when another screen covers this one.
  const [held, hold] = useState<{
    key: typeof key;
    data: unknown;
    at?: number;
  }>();
  const {currentData, fulfilledTimeStamp} = query;
  if (currentData && (held?.key !== key || held.at !== fulfilledTimeStamp)) {
    hold({key, data: currentData, at: fulfilledTimeStamp});
  }
  const fresh = held?.key === key ? held : undefined;

  const snapshot = useAppSelector(({snapshots}) =>
    fresh ? undefined : snapshots.recent.find(each => each.key === key),
  );
  const cached = useMemo(
    () =>
      snapshot && {data: JSON.parse(snapshot.json) as unknown, at: snapshot.at},
    [snapshot],
  );

  const shown = isWithheld(failure) ? undefined : (fresh ?? cached);
  const options = {subscribe: false, forceRefetch: true};
  return {
    data: shown?.data as ReplyOf<R> | undefined,
    updatedAt: shown?.at,
    failure,
    refresh: async () =>
      read && dispatch(serverQueries.endpoints.read.initiate(read, options)),
  };
}
