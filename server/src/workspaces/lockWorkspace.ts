import type {Write} from '../platform/scopes';

/** Makes changes to the settings and the team take turns. Other writes go on. */
export const lockWorkspace = ({db, workspace}: Write) =>
  db
    .selectFrom('workspaces')
    .select('id')
    .where('id', '=', workspace.id)
    .forNoKeyUpdate()
    .execute();
