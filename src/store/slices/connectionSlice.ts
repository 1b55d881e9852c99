import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isOffline: false},
  reducers: {
    reachabilityFound(state, {payload: isReachable}: PayloadAction<boolean>) {
      state.isOffline = !isReachable;
    },
  },
});

export const {reachabilityFound} = connectionSlice.actions;
