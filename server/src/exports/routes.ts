import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {exportList} from './exportList';
import {exportWorkspace} from './exportWorkspace';

/** An export pages through the list handlers of `domains`, so it shares their filters and access rules. */
export function createExportsDomain(domains: Domain[]): Domain {
  const handlers = domains.flatMap(domain => domain.handlers ?? []);
  return {
    handlers: [
      handle(routes.exportList, (scope, {list, query}) =>
        exportList(scope, handlers, list, query),
      ),
      handle(routes.exportWorkspace, scope => exportWorkspace(scope, handlers)),
    ],
  };
}
