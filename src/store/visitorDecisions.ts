import {nanoid} from '@reduxjs/toolkit';
import {routes} from '@hallkeep/contract';
import type {Visitor, VisitorSummary} from '@hallkeep/contract';
import {failureOf} from '../api/ApiError';
import type {Failure} from '../api/ApiError';
import {toast} from '../utils/feedback/toast';
import {callServer} from './callServer';
import type {AppDispatch, RootState} from './createStore';
import {refetchTopics} from './queries/serverQueries';
import {
  decisionQueued,
  decisionResolved,
  selectOwnDecisions,
} from './slices/decisionQueueSlice';
import type {DecisionStatus, QueuedDecision} from './slices/decisionQueueSlice';

type GetState = () => RootState;

/** A retry cannot change these outcomes. Any other failure keeps the decision queued. */
const PERMANENT_FAILURES: Failure['code'][] = [
  'invalid',
  'not_permitted',
  'not_found',
  'refused',
  'stale',
];

/** Online decisions are queued too, so a request that is cut off loses nothing. */
export const enqueueDecision =
  (visitor: VisitorSummary, status: DecisionStatus) =>
  (dispatch: AppDispatch, getState: GetState) => {
    const {user, workspace} = getState().session;
    const decidedAt = new Date().toISOString();
    dispatch(
      decisionQueued({
        idempotencyKey: nanoid(),
        userId: user!.id,
        workspaceId: workspace!.id,
        visitorId: visitor.id,
        visitorName: visitor.name,
        body: {status, from: visitor.status, decidedAt},
      }),
    );
  };

/** Returns false if the decision has to be retried. */
async function sendDecision(dispatch: AppDispatch, decision: QueuedDecision) {
  const {idempotencyKey, workspaceId, visitorId: id, body} = decision;
  const request = {workspaceId, id, body, idempotencyKey};
  try {
    const visitor = await dispatch(
      callServer(api => api.call(routes.setVisitorStatus, request)),
    );
    dispatch(decisionResolved({idempotencyKey, visitor}));
  } catch (error) {
    const {code, message: refusal, current} = failureOf(error);
    if (!PERMANENT_FAILURES.includes(code)) {
      return false;
    }
    const visitor = current as Visitor | undefined;
    dispatch(decisionResolved({idempotencyKey, visitor, refusal}));
    toast.failed(`Your decision on ${decision.visitorName} was not saved.`);
  }
  return true;
}

async function drainQueue(dispatch: AppDispatch, getState: GetState) {
  // Selected again for each request: the queue and the signed-in user can change.
  const getNextDecision = () => selectOwnDecisions(getState()).pending[0];
  let next = getNextDecision();
  while (next && (await sendDecision(dispatch, next))) {
    next = getNextDecision();
    if (!next) {
      dispatch(refetchTopics(routes.setVisitorStatus.topics));
    }
  }
}

const activeDrains = new WeakMap<GetState, Promise<void>>();

/** Sends the signed-in user's decisions in order. Concurrent calls share one run. */
export const flushDecisions =
  () => (dispatch: AppDispatch, getState: GetState) => {
    const drain =
      activeDrains.get(getState) ??
      drainQueue(dispatch, getState).finally(() =>
        activeDrains.delete(getState),
      );
    activeDrains.set(getState, drain);
    return drain;
  };
