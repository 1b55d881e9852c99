import {notFound, refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import {fileReply} from '../platform/files/fileStore';
import type {WorkspaceScope} from '../platform/scopes';
import {meetings} from './queries';

export async function downloadMinutes(scope: WorkspaceScope, id: string) {
  const meeting = await meetings.get(scope, id);
  if (isMember(scope) && !meeting.minutesPublished) {
    throw notFound('file');
  }
  const document = await scope.db
    .selectFrom('minutesDocuments as link')
    .innerJoin('documents', join =>
      join
        .onRef('documents.workspaceId', '=', 'link.workspaceId')
        .onRef('documents.id', '=', 'link.documentId'),
    )
    .select('completedFileId')
    .where('link.workspaceId', '=', scope.workspace.id)
    .where('link.meetingId', '=', id)
    .executeTakeFirst();
  if (!document?.completedFileId) {
    throw refused('The minutes are not signed yet.');
  }
  return fileReply(scope, document.completedFileId);
}
