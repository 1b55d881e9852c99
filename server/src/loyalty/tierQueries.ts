import {recordsIn} from '../platform/database/records';
import type {WorkspaceScope} from '../platform/scopes';

export const tiers = recordsIn('tiers', 'tier', ({db, workspace}) =>
  db.selectFrom('tiers').selectAll().where('workspaceId', '=', workspace.id),
);

/** Every tier, by ascending `minPoints`. */
export const listAllTiers = (scope: WorkspaceScope) =>
  tiers.select(scope).orderBy('minPoints').execute();
