import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {getCacheKey, isWithheld, serverQueries} from '../queries/serverQueries';
import {accessChanged, signedIn, signedOut} from './sessionSlice';

// Android has limited a stored value to about 2 MB. A character takes up to
// three bytes, and redux-persist escapes each quote.
const MAX_CACHE_CHARACTERS = 600_000;

export interface Snapshot {
  key: string;
  /** The reply as JSON, which makes its size known and storing it cheap. */
  json: string;
  at: number;
}

export const forgetsCache = isAnyOf(signedIn, signedOut, accessChanged);

const initialState = {recent: [] as Snapshot[]};

const removeSnapshot = (snapshots: Snapshot[], removedKey: string) =>
  snapshots.filter(({key}) => key !== removedKey);

function trimToSizeLimit(snapshots: Snapshot[]) {
  let remainingSize = MAX_CACHE_CHARACTERS;
  return snapshots.filter(({key, json}) => {
    const size = key.length + json.length;
    if (size > remainingSize) {
      return false;
    }
    remainingSize -= size;
    return true;
  });
}

const {matchFulfilled, matchRejected} = serverQueries.endpoints.read;

/** The last reply to each read, newest first, for a cold start and for offline. */
export const snapshotSlice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {snapshotsCleared: () => initialState},
  extraReducers: builder =>
    builder
      .addMatcher(matchFulfilled, (state, {payload, meta}) => {
        const read = meta.arg.originalArgs;
        // A few searches would evict the lists that are needed offline.
        if (read.input.query?.q) {
          return;
        }
        const key = getCacheKey(read);
        state.recent = trimToSizeLimit([
          {key, json: JSON.stringify(payload), at: meta.fulfilledTimeStamp},
          ...removeSnapshot(original(state)!.recent, key),
        ]);
      })
      .addMatcher(matchRejected, (state, {payload, meta}) => {
        if (isWithheld(payload)) {
          state.recent = removeSnapshot(
            state.recent,
            getCacheKey(meta.arg.originalArgs),
          );
        }
      })
      .addMatcher(forgetsCache, () => initialState),
});

export const {snapshotsCleared} = snapshotSlice.actions;
