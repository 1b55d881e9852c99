import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {User, Workspace} from '@hallkeep/contract';

interface SessionState {
  user: User | null;
  workspace: Workspace | null;
}

const initialState: SessionState = {user: null, workspace: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, {payload}: PayloadAction<User>) => ({
      user: payload,
      workspace: null,
    }),
    signedOut: () => initialState,
    userChanged(state, {payload}: PayloadAction<User>) {
      state.user = payload;
    },
    workspaceOpened(state, {payload}: PayloadAction<Workspace>) {
      state.workspace = payload;
    },
    /** The role changed, or access ended: what was cached may no longer be seen. */
    accessChanged(state, {payload}: PayloadAction<Workspace | null>) {
      state.workspace = payload;
    },
  },
});

export const {
  signedIn,
  signedOut,
  userChanged,
  workspaceOpened,
  accessChanged,
} = sessionSlice.actions;
