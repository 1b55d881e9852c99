import {assertPersonActive} from '../people/assertPersonStatus';
import {notFound} from '../platform/AppError';
import {ownedByCaller} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';

/** Cheaper than `people.get` on the order path. A member finds only their own record. */
export const getCustomer = (scope: WorkspaceScope, id: string) =>
  scope.db
    .selectFrom('people')
    .select(['id', 'name', 'status', 'archived'])
    .where(eb => eb.and({workspaceId: scope.workspace.id, id}))
    .where(ownedByCaller(scope, 'id'))
    .executeTakeFirstOrThrow(() => notFound('customer'));

export async function assertCustomerActive(scope: WorkspaceScope, id: string) {
  assertPersonActive(scope, await getCustomer(scope, id));
}
