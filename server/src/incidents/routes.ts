import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {addComment} from './addComment';
import {changeIncidentStatus} from './changeIncidentStatus';
import {incidents, listAssignees, listIncidents} from './queries';
import {reportIncident} from './reportIncident';
import {updateIncident} from './updateIncident';

export const incidentsDomain: Domain = {
  handlers: [
    handle(routes.listIncidents, (scope, {query}) =>
      listIncidents(scope, query),
    ),

    handle(routes.getIncident, (scope, {id}) => incidents.get(scope, id)),

    handle(routes.reportIncident, (tx, {body}) => reportIncident(tx, body)),

    handle(routes.updateIncident, (tx, {id, body}) =>
      updateIncident(tx, id, body),
    ),

    handle(routes.changeIncidentStatus, (tx, {id, body}) =>
      changeIncidentStatus(tx, id, body),
    ),

    handle(routes.addIncidentComment, (tx, {id, body}) =>
      addComment(tx, id, body),
    ),

    handle(routes.listIncidentAssignees, (scope, {query}) =>
      listAssignees(scope, query),
    ),
  ],
};
