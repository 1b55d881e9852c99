import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Alert} from '@hallkeep/contract';

/** Carries a tapped alert across a workspace switch, which remounts the navigator. */
export const alertSlice = createSlice({
  name: 'alert',
  initialState: {pending: null as Alert | null},
  reducers: {
    pendingAlertChanged(state, {payload}: PayloadAction<Alert | null>) {
      state.pending = payload;
    },
  },
});

export const {pendingAlertChanged} = alertSlice.actions;
