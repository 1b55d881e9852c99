import {inWords, rolesThatCan} from '@hallkeep/contract';
import type {IncidentComment, Incident} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import type {Write} from '../platform/scopes';
import {selectAssignees} from './queries';

const formatAlertBody = ({title, unitLabel}: Incident) =>
  [title, unitLabel].filter(Boolean).join(' · ');

/** Filters out users who have since lost their office role. */
async function filterOfficeUserIds(tx: Write, userIds: (string | null)[]) {
  const users = await selectAssignees(tx)
    .where('userId', 'in', userIds)
    .execute();
  return users.map(({id}) => id);
}

export const raiseReportAlert = (tx: Write, incident: Incident) =>
  raiseAlert(tx, {
    kind: 'incident_reported',
    entityId: incident.id,
    title: `New incident #${incident.number}`,
    body: formatAlertBody(incident),
    to: {roles: rolesThatCan(tx.workspace.module, 'incidents:work')},
  });

export const raiseAssignmentAlert = (tx: Write, incident: Incident) =>
  raiseAlert(tx, {
    kind: 'incident_assigned',
    entityId: incident.id,
    title: `Incident #${incident.number} is assigned to you`,
    body: formatAlertBody(incident),
    to: {userIds: [incident.assigneeId]},
  });

export async function raiseStatusAlert(tx: Write, incident: Incident) {
  const {reporterId, assigneeId, personId, status} = incident;
  const userIds = await filterOfficeUserIds(tx, [reporterId, assigneeId]);
  await raiseAlert(tx, {
    kind: 'incident_updated',
    entityId: incident.id,
    title: `Incident #${incident.number} is ${inWords(status).toLowerCase()}`,
    body: formatAlertBody(incident),
    to: {
      // A new assignee receives the assignment alert instead.
      userIds: userIds.filter(id => status !== 'assigned' || id !== assigneeId),
      personIds: [personId],
    },
  });
}

export async function raiseCommentAlert(
  tx: Write,
  {id, number, reporterId, assigneeId, personId}: Incident,
  {text, visibleToResident}: IncidentComment,
) {
  await raiseAlert(tx, {
    kind: visibleToResident ? 'incident_updated' : 'incident_note_added',
    entityId: id,
    title: `Comment on incident #${number}`,
    body: text,
    to: {
      userIds: await filterOfficeUserIds(tx, [reporterId, assigneeId]),
      personIds: visibleToResident ? [personId] : [],
    },
  });
}
