import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {pushAlertsJob} from './pushAlerts';
import {countUnreadAlerts, getAlert, listAlerts} from './queries';
import {setAlertsRead} from './setAlertsRead';

export const alertsDomain: Domain = {
  jobs: [pushAlertsJob],
  handlers: [
    handle(routes.listAlerts, (scope, {query}) => listAlerts(scope, query)),

    handle(routes.countUnreadAlerts, countUnreadAlerts),

    handle(routes.getAlert, (scope, {id}) => getAlert(scope, id)),

    handle(routes.updateAlert, async (scope, {id, body: {read}}) => {
      const alert = await getAlert(scope, id);
      await setAlertsRead(scope, read, {workspaceId: alert.workspaceId, id});
      return {...alert, read};
    }),

    handle(routes.markAllAlertsRead, scope => setAlertsRead(scope, true)),
  ],
};
