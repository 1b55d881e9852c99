import {dayIn, daysBetween} from '@hallkeep/contract';
import type {ImportRequest} from '../types';

const MAX_SETUP_DAYS = 30;

/**
 * Returns a function that gives a unit's move-in day when the file has none.
 * It is today, except for the first residents of a recently added unit: they
 * start on the day it was added, so that they see arrears imported before them.
 */
export function createMoveInDefault({
  existing,
  today,
  workspace,
}: ImportRequest) {
  const occupiedUnitIds = new Set(
    existing.people.flatMap(({unitIds}) => unitIds),
  );
  const daysByUnitId = new Map<string, string>();
  for (const {id, createdAt} of existing.units) {
    if (createdAt && !occupiedUnitIds.has(id)) {
      const addedOn = dayIn(createdAt, workspace.timeZone);
      if (daysBetween(addedOn, today) <= MAX_SETUP_DAYS) {
        daysByUnitId.set(id, addedOn);
      }
    }
  }
  return (unitId: string) => daysByUnitId.get(unitId) ?? today;
}
