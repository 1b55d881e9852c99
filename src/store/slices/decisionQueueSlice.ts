import {createSelector, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Visitor, VisitorStatus} from '@hallkeep/contract';
import type {SessionOwner} from '../callServer';

export type DecisionStatus = 'approved' | 'rejected' | 'checked_out';

export interface QueuedDecision {
  idempotencyKey: string;
  userId: string;
  workspaceId: string;
  visitorId: string;
  visitorName: string;
  body: {status: DecisionStatus; from: VisitorStatus; decidedAt: string};
  /** Why the server refused the decision. Unset while it is pending. */
  refusal?: string;
}

interface Resolution {
  idempotencyKey: string;
  /** The server's version of the visitor, if its reply included one. */
  visitor?: Visitor;
  refusal?: string;
}

const initialState = {
  /** Oldest first. A refused decision stays until its user dismisses it. */
  decisions: [] as QueuedDecision[],
  enqueuedCount: 0,
};

/** Gate decisions of every user of this device. Sign-out does not clear them. */
export const decisionQueueSlice = createSlice({
  name: 'decisionQueue',
  initialState,
  reducers: {
    decisionQueued(state, {payload}: PayloadAction<QueuedDecision>) {
      state.decisions.push(payload);
      state.enqueuedCount++;
    },
    /** Marks the decision with `refusal`, or removes it if there is none. */
    decisionResolved(state, {payload}: PayloadAction<Resolution>) {
      const {idempotencyKey, refusal} = payload;
      state.decisions = state.decisions.flatMap(decision => {
        if (decision.idempotencyKey !== idempotencyKey) {
          return decision;
        }
        return refusal ? {...decision, refusal} : [];
      });
    },
  },
});

export const {decisionQueued, decisionResolved} = decisionQueueSlice.actions;

type QueueOwner = SessionOwner & {decisionQueue: typeof initialState};

/** The signed-in user's decisions, split by state. */
export const selectOwnDecisions = createSelector(
  ({decisionQueue}: QueueOwner) => decisionQueue.decisions,
  ({session}: QueueOwner) => session.user?.id,
  (decisions, userId) => {
    const own = decisions.filter(decision => decision.userId === userId);
    return {
      pending: own.filter(({refusal}) => !refusal),
      refused: own.filter(({refusal}) => refusal),
    };
  },
);

/** The latest pending status by visitor id. */
export const selectQueuedStatuses = createSelector(
  selectOwnDecisions,
  ({pending}) =>
    new Map(pending.map(({visitorId, body}) => [visitorId, body.status])),
);
