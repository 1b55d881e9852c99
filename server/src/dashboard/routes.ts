import {can, routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import type {CallerScope} from '../platform/scopes';
import * as allGauges from './allGauges';
import {listEngagedPeople} from './listEngagedPeople';
import {readDashboard, readOverview} from './readGauges';

const gaugesFor = ({caller}: CallerScope) =>
  Object.values(allGauges).filter(({permission}) => can(caller, permission));

export const dashboardDomain: Domain = {
  handlers: [
    handle(routes.getDashboard, (scope, {query}) =>
      readDashboard(scope, gaugesFor(scope), query.period ?? '7d'),
    ),
    handle(routes.listEngagedPeople, (scope, {query}) =>
      listEngagedPeople(scope, gaugesFor(scope), query),
    ),
    handle(routes.getOverview, scope => readOverview(scope, gaugesFor(scope))),
  ],
};
