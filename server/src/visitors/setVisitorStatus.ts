import {millisecondsInDay} from 'date-fns/constants';
import {
  can,
  canApproveVisitor,
  dayIn,
  inWords,
  visitorTransitions,
} from '@hallkeep/contract';
import type {BodyOf, Visitor, VisitorStatus, routes} from '@hallkeep/contract';
import {notPermitted, refused, stale} from '../platform/AppError';
import type {AuditEvent} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {visitors} from './queries';
import {raiseArrivalAlert} from './visitorAlerts';

type Decision = BodyOf<typeof routes.setVisitorStatus>;

const formatStatus = (status: VisitorStatus) => inWords(status).toLowerCase();

/** Returns `deviceTime` if it is within the 24 hours before `now`, else `now`. */
function resolveDecisionTime(now: Date, deviceTime?: string): Date {
  const reported = new Date(deviceTime ?? now);
  const ageMs = now.getTime() - reported.getTime();
  return ageMs >= 0 && ageMs <= millisecondsInDay ? reported : now;
}

function hasConflict(visitor: Visitor, decision: Decision): boolean {
  const impliedFrom =
    decision.status === 'checked_out' && visitor.status !== 'expected'
      ? 'approved'
      : 'expected';
  const {from = impliedFrom, version = visitor.version} = decision;
  return from !== visitor.status || version !== visitor.version;
}

function describeConflict(visitor: Visitor): string {
  const {name, status, checkedOutByName, decidedByName} = visitor;
  if (status === 'expected') {
    return `${name} is still listed as expected. Check the latest details.`;
  }
  const deciderName = checkedOutByName ?? decidedByName;
  const attribution = deciderName ? ` by ${deciderName}` : '';
  return `${name} was already ${formatStatus(status)}${attribution}.`;
}

/** A decision that is not applied is still logged: the visitor may already be inside. */
const buildAuditEvent = (
  action: 'conflict' | 'denied',
  visitor: Visitor,
  {status, from, decidedAt}: Decision,
): AuditEvent => ({
  action,
  entity: 'visitors',
  entityId: visitor.id,
  details: {
    attempted: `Mark a visitor ${formatStatus(status)}`,
    name: visitor.name,
    expectedDate: visitor.expectedDate,
    requestedStatus: status,
    observedStatus: from,
    currentStatus: visitor.status,
    deviceTime: decidedAt,
  },
});

export async function setVisitorStatus(
  tx: CallerWrite,
  id: string,
  decision: Decision,
) {
  const {caller, now, workspace} = tx;
  const {status, decidedAt: deviceTime} = decision;
  if (status !== 'cancelled' && !can(caller, 'visitors:work')) {
    throw notPermitted();
  }
  const current = await visitors.lock(tx, id);
  if (hasConflict(current, decision)) {
    throw stale(current, describeConflict(current)).loggedAs(
      buildAuditEvent('conflict', current, decision),
    );
  }
  if (!visitorTransitions[current.status].includes(status)) {
    throw refused(
      `A visitor who is ${formatStatus(current.status)} cannot be marked ${formatStatus(status)}.`,
    );
  }
  const decidedAt = resolveDecisionTime(now, deviceTime);
  const decisionDate = dayIn(decidedAt, workspace.timeZone);
  if (
    status === 'approved' &&
    !canApproveVisitor(caller, current.expectedDate, decisionDate)
  ) {
    throw notPermitted().loggedAs(buildAuditEvent('denied', current, decision));
  }

  const visitor = await visitors.update(tx, id, {
    status,
    deviceTime: deviceTime ?? null,
    receivedAt: now,
    ...(status === 'checked_out'
      ? {checkedOutBy: caller.userId, checkedOutAt: decidedAt}
      : {decidedBy: caller.userId, decidedAt}),
  });
  if (status === 'approved') {
    await raiseArrivalAlert(tx, visitor);
  }
  tx.announce('visitors', [visitor.unitId]);
  return visitor;
}
