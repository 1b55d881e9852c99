import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {accessChanged, signedIn, signedOut} from './sessionSlice';

// Android has limited a stored value to about 2 MB. A character takes up to
// three bytes, and redux-persist escapes each quote.
export const MAX_CACHE_CHARACTERS = 600_000;

export interface Snapshot {
  key: string;
  /** The reply as JSON, which makes its size known and storing it cheap. */
  json: string;
  at: number;
}

export const forgetsCache = isAnyOf(signedIn, signedOut, accessChanged);

/** The last reply to each read, newest first, for a cold start and for offline. */
export const snapshotSlice = createSlice({
  name: 'snapshots',
  initialState: {recent: [] as Snapshot[]},
  reducers: {
    snapshotTaken(state, {payload}: PayloadAction<Snapshot>) {
      const older = state.recent.filter(({key}) => key !== payload.key);
      let room = MAX_CACHE_CHARACTERS;
      state.recent = [payload, ...older].filter(({key, json}) => {
        const fits = key.length + json.length <= room;
        room -= fits ? key.length + json.length : 0;
        return fits;
      });
    },
    snapshotDropped(state, {payload}: PayloadAction<string>) {
      state.recent = state.recent.filter(({key}) => key !== payload);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(forgetsCache, () => ({recent: []})),
});

export const {snapshotTaken, snapshotDropped} = snapshotSlice.actions;
