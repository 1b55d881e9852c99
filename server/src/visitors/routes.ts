import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {
  listRosterVisitors,
  listUnitLabels,
  listVisitors,
  visitors,
} from './queries';
import {createVisitor, updateVisitor} from './saveVisitor';
import {setVisitorStatus} from './setVisitorStatus';

export const visitorsDomain: Domain = {
  handlers: [
    handle(routes.listVisitors, (scope, {query}) => listVisitors(scope, query)),

    handle(routes.getGateRoster, async scope => ({
      visitors: await listRosterVisitors(scope),
    })),

    handle(routes.listUnitLabels, (scope, {query}) =>
      listUnitLabels(scope, query),
    ),

    handle(routes.getVisitor, (scope, {id}) => visitors.get(scope, id)),

    handle(routes.createVisitor, (tx, {body}) => createVisitor(tx, body)),

    handle(routes.updateVisitor, (tx, {id, body}) =>
      updateVisitor(tx, id, body),
    ),

    handle(routes.setVisitorStatus, (tx, {id, body}) =>
      setVisitorStatus(tx, id, body),
    ),
  ],
};
