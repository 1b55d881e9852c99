import type {ImageReference} from '../images/ImageReference';
import type {Write} from '../platform/scopes';
import {incidents} from './queries';

export const incidentPhotoReference: ImageReference = {
  permission: 'incidents:readOwn',
  table: 'incidentPhotos',
  column: 'fileId',
  selectReadableRows: scope =>
    scope.db
      .selectFrom('incidentPhotos')
      .select('fileId')
      .where('workspaceId', '=', scope.workspace.id)
      .where(
        'incidentId',
        'in',
        incidents.select(scope).clearSelect().select('id'),
      ),
};

export async function replacePhotos(
  tx: Write,
  incidentId: string,
  fileIds: string[],
) {
  const incidentKey = {workspaceId: tx.workspace.id, incidentId};
  await tx.db
    .deleteFrom('incidentPhotos')
    .where(eb => eb.and(incidentKey))
    .execute();
  if (fileIds.length > 0) {
    await tx.db
      .insertInto('incidentPhotos')
      .values(
        fileIds.map((fileId, position) => ({...incidentKey, fileId, position})),
      )
      .execute();
  }
}
