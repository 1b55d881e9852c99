import {accountRoutes} from './accounts';
import {alertRoutes} from './alerts';
import {auditRoutes} from './audit';
import {dashboardRoutes} from './dashboard';
import {imageRoutes} from './images';
import {liveRoutes} from './live';
import {peopleRoutes} from './people';
import {systemRoutes} from './system';
import {unitRoutes} from './units';
import {workspaceRoutes} from './workspaces';

/** Every route, by name. The server, the app and the OpenAPI file read this. */
export const routes = {
  ...accountRoutes,
  ...alertRoutes,
  ...auditRoutes,
  ...dashboardRoutes,
  ...imageRoutes,
  ...liveRoutes,
  ...peopleRoutes,
  ...systemRoutes,
  ...unitRoutes,
  ...workspaceRoutes,
};
