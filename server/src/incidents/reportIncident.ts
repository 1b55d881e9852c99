import type {BodyOf, routes} from '@hallkeep/contract';
import {resolveImageIds} from '../images/resolveImageIds';
import {people} from '../people/queries';
import {refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import {takeNumbers} from '../platform/database/numbers';
import {enforceLimit} from '../platform/rateLimits';
import type {CallerWrite} from '../platform/scopes';
import {units} from '../units/queries';
import {raiseReportAlert} from './alerts';
import {replacePhotos} from './photos';
import {incidents} from './queries';

export const INCIDENT_SERIES = 'incidents';

const MAX_MEMBER_REPORTS_PER_HOUR = 30;

async function assertMemberCanReport(tx: CallerWrite) {
  if (!tx.caller.personId) {
    throw refused('Ask the office to link your account to a resident first.');
  }
  await enforceLimit(
    tx,
    {
      key: `incidents ${tx.caller.membershipId}`,
      uses: MAX_MEMBER_REPORTS_PER_HOUR,
      seconds: 3600,
    },
    'You have reported many incidents.',
  );
}

export async function reportIncident(
  tx: CallerWrite,
  {photoUrls = [], ...report}: BodyOf<typeof routes.reportIncident>,
) {
  if (isMember(tx)) {
    await assertMemberCanReport(tx);
  }
  const personId =
    report.personId ?? (isMember(tx) ? tx.caller.personId : null);
  // Both lookups throw 404 for a record that the caller cannot read.
  const person = personId ? await people.get(tx, personId) : undefined;
  if (report.unitId) {
    await units.get(tx, report.unitId);
  }
  const photoIds = await resolveImageIds(tx, photoUrls);

  const incident = await incidents.insert(tx, {
    ...report,
    personId,
    // An explicit null means a common area.
    unitId: report.unitId === undefined ? person?.unitId : report.unitId,
    reporterId: tx.caller.userId,
    number: await takeNumbers(tx, INCIDENT_SERIES),
  });
  await replacePhotos(tx, incident.id, photoIds);
  await raiseReportAlert(tx, incident);
  tx.announce('incidents', [personId]);
  return incidents.get(tx, incident.id);
}
