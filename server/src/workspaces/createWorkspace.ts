import {randomUUID} from 'node:crypto';
import {secondsInDay} from 'date-fns/constants';
import type {BodyOf, routes} from '@hallkeep/contract';
import {write} from '../platform/database/write';
import type {SignedInScope} from '../platform/http/handle';
import {enforceLimit} from '../platform/rateLimits';
import {getWorkspace} from './queries';

const WORKSPACES_PER_DAY = 200;

export function createWorkspace(
  {services, actor, session: {userId}}: SignedInScope,
  body: BodyOf<typeof routes.createWorkspace>,
) {
  const workspace = {...body, id: randomUUID()};
  return write(services, workspace, actor, async tx => {
    await enforceLimit(
      tx,
      {
        key: `workspaces ${userId}`,
        uses: WORKSPACES_PER_DAY,
        seconds: secondsInDay,
      },
      'You have created too many workspaces today.',
    );
    await tx.db
      .insertInto('workspaces')
      .values({...workspace, createdBy: userId})
      .execute();
    await tx.db
      .insertInto('memberships')
      .values({
        workspaceId: workspace.id,
        userId,
        role: 'owner',
        status: 'active',
        accepted: true,
      })
      .execute();
    return getWorkspace(tx, userId, workspace.id);
  });
}
