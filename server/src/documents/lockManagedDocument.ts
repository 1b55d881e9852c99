import {can, getDocumentPermission} from '@hallkeep/contract';
import {notPermitted} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {documents} from './queries';

/** Locks a document for a write by the office. Throws 403 if the caller cannot manage it. */
export async function lockManagedDocument(
  tx: CallerWrite,
  id: string,
  version?: number,
) {
  const document = await documents.lock(tx, id, version);
  if (!can(tx.caller, getDocumentPermission(document))) {
    throw notPermitted();
  }
  return document;
}
