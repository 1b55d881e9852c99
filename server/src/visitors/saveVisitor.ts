import {can} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {invalidField, notPermitted, refused} from '../platform/AppError';
import {generateReadableCode} from '../platform/readableCode';
import type {CallerWrite} from '../platform/scopes';
import {units} from '../units/queries';
import {visitors} from './queries';
import {setVisitorStatus} from './setVisitorStatus';
import {raiseExpectedAlert} from './visitorAlerts';

const PASS_CODE_LENGTH = 6;

/** For a resident, a unit that they are not linked to is not found. */
async function requireActiveUnit(tx: CallerWrite, unitId: string) {
  const {archived, label} = await units.get(tx, unitId);
  if (archived) {
    throw refused(`${label} is archived.`, 'unitId');
  }
}

export async function createVisitor(
  tx: CallerWrite,
  body: BodyOf<typeof routes.createVisitor>,
) {
  const isExpectedToday = body.expectedDate === tx.today;
  if (body.walkIn && !isExpectedToday) {
    throw invalidField('expectedDate', 'A walk-in can only be for today.');
  }
  await requireActiveUnit(tx, body.unitId);
  const visitor = await visitors.insert(tx, {
    ...body,
    passCode: generateReadableCode(PASS_CODE_LENGTH),
  });
  if (body.walkIn) {
    return setVisitorStatus(tx, visitor.id, {status: 'approved'});
  }
  if (isExpectedToday) {
    await raiseExpectedAlert(tx, visitor);
  }
  tx.announce('visitors', [visitor.unitId]);
  return visitor;
}

export async function updateVisitor(
  tx: CallerWrite,
  id: string,
  {version, ...changes}: BodyOf<typeof routes.updateVisitor>,
) {
  const current = await visitors.lock(tx, id, version);
  const {unitId = current.unitId, expectedDate = current.expectedDate} =
    changes;
  const isRescheduled = expectedDate !== current.expectedDate;
  if (isRescheduled && current.status !== 'expected') {
    throw refused('The day is fixed once a visit is decided.', 'expectedDate');
  }
  // Otherwise a guard could bring a visit forward and approve it without a manager.
  if (
    isRescheduled &&
    expectedDate <= tx.today &&
    !can(tx.caller, 'visitors:full')
  ) {
    throw notPermitted();
  }
  if (unitId !== current.unitId) {
    await requireActiveUnit(tx, unitId);
  }
  tx.announce('visitors', [current.unitId, unitId]);
  return visitors.update(tx, id, changes);
}
