import {subDays} from 'date-fns/subDays';
import {discardImport} from '../imports/previewImport';
import {theServer} from '../platform/scopes';
import type {Scope} from '../platform/scopes';
import {writeIn} from '../workspaces/enterWorkspace';

const RETENTION_DAYS = 7;

/** Discards imports that were never committed, with their files. */
export async function discardOldPreviews({db, now, services}: Scope) {
  const previews = await db
    .selectFrom('imports')
    .select(['workspaceId', 'id'])
    .where('status', '=', 'preview')
    .where('createdAt', '<', subDays(now, RETENTION_DAYS).toISOString())
    .execute();
  for (const {workspaceId, id} of previews) {
    await writeIn(services, workspaceId, theServer, async tx => {
      await discardImport(tx, id);
      tx.announce('imports');
    });
  }
}
