export {accountsDomain} from './accounts/routes';
export {auditDomain} from './audit/routes';
export {dashboardDomain} from './dashboard/routes';
export {liveDomain} from './live/routes';
export {peopleDomain} from './people/routes';
export {systemDomain} from './system/routes';
export {unitsDomain} from './units/routes';
export {workspacesDomain} from './workspaces/routes';
