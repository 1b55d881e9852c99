import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query/react';
import type {Failure} from '../../api/ApiError';
import {isSameData} from '../../utils/data/isSameData';
import type {RootState} from '../createStore';
import {getCacheKey, isWithheld, serverQueries} from './serverQueries';
import type {Read} from './serverQueries';

/** A covered screen keeps its data after the cache has evicted it. */
const shouldKeepData = (previous: unknown, next: unknown) =>
  next === undefined || isSameData(previous, next);

/** Selects the state of `read` from its query, or else from its snapshot. */
export function createReadSelectors(read: Read | null) {
  const key = read && getCacheKey(read);
  const selectQuery = serverQueries.endpoints.read.select(read ?? skipToken);
  const selectError = (state: RootState) =>
    selectQuery(state).error as Failure | undefined;
  const selectSnapshot = ({snapshots}: RootState) =>
    snapshots.recent.find(snapshot => snapshot.key === key);

  return {
    /** Null if the server withholds the record. The reference changes only with the content. */
    selectData: createSelector(
      (state: RootState) => isWithheld(selectError(state)),
      (state: RootState) => selectQuery(state).data,
      (state: RootState) => selectSnapshot(state)?.json,
      (withheld, reply, json): unknown =>
        withheld ? null : (reply ?? (json && JSON.parse(json))),
      {
        memoize: lruMemoize,
        memoizeOptions: {resultEqualityCheck: shouldKeepData},
      },
    ),
    selectFailure: (state: RootState) =>
      selectQuery(state).isError ? selectError(state) : undefined,
    selectUpdatedAt: (state: RootState) =>
      selectQuery(state).fulfilledTimeStamp ?? selectSnapshot(state)?.at,
  };
}
