import type {BodyOf, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {raiseCommentAlert} from './alerts';
import {lockEditableIncident} from './lockEditableIncident';
import {MAX_COMMENTS, incidentComments} from './queries';

export async function addComment(
  tx: CallerWrite,
  incidentId: string,
  body: BodyOf<typeof routes.addIncidentComment>,
) {
  const incident = await lockEditableIncident(tx, incidentId);
  if (incident.comments.length >= MAX_COMMENTS) {
    throw refused(`An incident takes at most ${MAX_COMMENTS} comments.`);
  }
  const comment = await incidentComments.insert(tx, {
    ...body,
    incidentId,
    byUserId: tx.caller.userId,
  });
  await raiseCommentAlert(tx, incident, comment);
  if (comment.visibleToResident) {
    tx.announce('incidents', [incident.personId]);
  }
  return comment;
}
