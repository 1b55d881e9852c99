import {createSlice, original} from '@reduxjs/toolkit';
import type {VisitorSummary} from '@hallkeep/contract';
import {gateQueries} from '../queries/gateQueries';
import {decisionResolved} from './decisionQueueSlice';
import {forgetsCache} from './snapshotSlice';

interface RosterState {
  workspaceId: string | null;
  visitors: VisitorSummary[];
  updatedAt: number;
}

const initialState: RosterState = {
  workspaceId: null,
  visitors: [],
  updatedAt: 0,
};

/** Replies can arrive out of order, so the higher version of each visitor wins. */
function mergeNewerVersions(
  visitors: VisitorSummary[],
  candidates: VisitorSummary[],
) {
  const candidatesById = new Map(candidates.map(each => [each.id, each]));
  return visitors.map(visitor => {
    const candidate = candidatesById.get(visitor.id);
    return candidate && candidate.version > visitor.version
      ? candidate
      : visitor;
  });
}

/** The gate's visitors as the server last reported them. */
export const rosterSlice = createSlice({
  name: 'roster',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(decisionResolved, (state, {payload: {visitor}}) => {
        if (visitor) {
          state.visitors = mergeNewerVersions(original(state)!.visitors, [
            visitor,
          ]);
        }
      })
      .addMatcher(
        gateQueries.endpoints.getRoster.matchFulfilled,
        (state, {payload, meta}) => ({
          workspaceId: meta.arg.originalArgs.workspaceId,
          visitors: mergeNewerVersions(
            payload.visitors,
            original(state)!.visitors,
          ),
          updatedAt: meta.fulfilledTimeStamp,
        }),
      )
      .addMatcher(forgetsCache, () => initialState),
});
