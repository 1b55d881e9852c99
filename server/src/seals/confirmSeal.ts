import {secondsInHour} from 'date-fns/constants';
import type {PublicScope} from '../platform/http/handle';
import {enforceLimit} from '../platform/rateLimits';
import {findSealProblem} from './findProblems';
import {inspectSeals} from './inspectSeals';
import {findSealByCode} from './sealCodes';

const CHECKS_PER_IP_PER_HOUR = 3000;

/** Returns the seal that has `code`, if it and its successor are valid. Otherwise null. */
export async function confirmSeal(scope: PublicScope, code: string) {
  const {db, services, actor} = scope;
  await enforceLimit(
    scope,
    {
      key: `confirm seal ${actor.ip}`,
      uses: CHECKS_PER_IP_PER_HOUR,
      seconds: secondsInHour,
    },
    'Too many checks from this network.',
  );
  const seal = await findSealByCode(db, code);
  if (!seal) {
    return null;
  }
  const {workspaceId, number} = seal;
  const links = await inspectSeals(db, workspaceId, number, number + 1);
  for (const link of links) {
    if (await findSealProblem(services, link)) {
      return null;
    }
  }
  return seal;
}
