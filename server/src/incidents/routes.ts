import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {addComment} from './addComment';
import {changeIncidentStatus} from './changeIncidentStatus';
import {
  incidents,
  includeComments,
  listAssignees,
  listIncidents,
} from './queries';
import {reportIncident} from './reportIncident';
import {updateIncident} from './updateIncident';

export const incidentsDomain: Domain = {
  handlers: [
    handle(routes.listIncidents, (scope, {query}) =>
      listIncidents(scope, query),
    ),

    handle(routes.getIncident, async (scope, {id}) =>
      includeComments(scope, await incidents.get(scope, id)),
    ),

    handle(routes.reportIncident, async (tx, {body}) => ({
      ...(await reportIncident(tx, body)),
      comments: [],
    })),

    handle(routes.updateIncident, async (tx, {id, body}) =>
      includeComments(tx, await updateIncident(tx, id, body)),
    ),

    handle(routes.changeIncidentStatus, async (tx, {id, body}) =>
      includeComments(tx, await changeIncidentStatus(tx, id, body)),
    ),

    handle(routes.addIncidentComment, (tx, {id, body}) =>
      addComment(tx, id, body),
    ),

    handle(routes.listIncidentAssignees, (scope, {query}) =>
      listAssignees(scope, query),
    ),
  ],
};
