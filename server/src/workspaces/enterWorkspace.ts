import {notFound} from '../platform/AppError';
import {scopeIn, write} from '../platform/database/write';
import type {Actor, Services, Write} from '../platform/scopes';

// For jobs and public pages, which have no caller to bring them into a workspace.

export const selectWorkspaceFacts = ({db}: Pick<Services, 'db'>) =>
  db
    .selectFrom('workspaces')
    .select(['id', 'name', 'module', 'currency', 'timeZone']);

const factsOf = (services: Services, workspaceId: string) =>
  selectWorkspaceFacts(services)
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow(() => notFound('workspace'));

export const readIn = async (services: Services, workspaceId: string) =>
  scopeIn(services, await factsOf(services, workspaceId));

export const writeIn = async <T>(
  services: Services,
  workspaceId: string,
  actor: Actor,
  work: (tx: Write) => Promise<T>,
) => write(services, await factsOf(services, workspaceId), actor, work);
