import {sql} from 'kysely';
import {can} from '@hallkeep/contract';
import {notFound} from '../platform/AppError';
import {fileReply} from '../platform/files/fileStore';
import type {CallerScope} from '../platform/scopes';
import {imageReferences} from './imageReferences';
import {selectImages} from './queries';

/** Admits the readers of a record that has the image, or else its uploader while it is unattached. */
async function assertImageReadable(scope: CallerScope, id: string) {
  const attachedRowChecks = imageReferences.map(
    ({table, column}) => sql<boolean>`exists (
      select from ${sql.table(table)}
      where workspace_id = ${scope.workspace.id} and ${sql.ref(column)} = ${id})`,
  );
  const readableRowChecks = imageReferences
    .filter(({permission}) => can(scope.caller, permission))
    .map(
      ({selectReadableRows, column}) => sql<boolean>`exists (
        select from (${selectReadableRows(scope)}) readable
        where readable.${sql.ref(column)} = ${id})`,
    );
  await selectImages(scope)
    .where('files.id', '=', id)
    .where(eb =>
      eb.or([
        ...readableRowChecks,
        eb.and([
          eb('uploadedBy', '=', scope.caller.userId),
          eb.not(eb.or(attachedRowChecks)),
        ]),
      ]),
    )
    .executeTakeFirstOrThrow(() => notFound('image'));
}

export async function getImage(scope: CallerScope, id: string) {
  await assertImageReadable(scope, id);
  const {body, headers} = await fileReply(scope, id);
  return {
    body,
    headers: {
      ...headers,
      // The bytes behind an id never change.
      'cache-control': 'private, max-age=86400, immutable',
    },
  };
}
