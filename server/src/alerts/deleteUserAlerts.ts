import type {Write} from '../platform/scopes';

export const deleteUserAlerts = ({db, workspace}: Write, userId: string) =>
  db
    .deleteFrom('alerts')
    .where(eb => eb.and({workspaceId: workspace.id, userId}))
    .execute();
