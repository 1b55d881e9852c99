import {sql} from 'kysely';
import {pathOf, routes} from '@hallkeep/contract';
import type {WorkspaceScope} from '../platform/scopes';

export const buildImageUrl = ({workspace}: WorkspaceScope, id: string) =>
  pathOf(routes.getImage, {workspaceId: workspace.id, id});

/** The URL of the image whose id is in `idColumn`; null where the id is null. */
export const selectImageUrl = (scope: WorkspaceScope, idColumn: string) =>
  sql<string | null>`${buildImageUrl(scope, '')}::text || ${sql.ref(idColumn)}`;

/** `files` also stores PDFs, which the image routes must never serve. */
export const selectImages = ({db, workspace}: WorkspaceScope) =>
  db
    .selectFrom('files')
    .select('files.id')
    .where('files.workspaceId', '=', workspace.id)
    .where('mediaType', 'like', 'image/%');
