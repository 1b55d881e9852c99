import {routes} from '@hallkeep/contract';
import {duringDays, equals} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {buildAuditSearch} from './buildAuditSearch';
import {loggedEntities, selectAuditEntries} from './queries';
import {withNames} from './withNames';

export const auditDomain: Domain = {
  handlers: [
    handle(routes.listAudit, async (scope, {query}) => {
      const page = await readPage(
        selectAuditEntries(scope)
          .where(equals('auditEntries.id', query.entryId))
          .where(equals('actorId', query.actorId))
          .where(equals('entity', query.entity))
          .where(equals('entityId', query.entityId))
          .where(equals('action', query.action))
          .where(duringDays(scope, 'at', query))
          .where(await buildAuditSearch(scope, query.q)),
        query,
        {at: 'at', id: 'auditEntries.id'},
        'desc',
      );
      return {...page, items: await withNames(scope, page.items)};
    }),

    handle(routes.listAuditEntities, async scope => ({
      entities: await loggedEntities(scope),
    })),
  ],
};
