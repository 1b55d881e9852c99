import {basename} from 'node:path/posix';
import {notFound} from '../platform/AppError';
import {amongIds} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {selectImages} from './queries';

type OptionalUrl = string | null | undefined;

/**
 * Converts image URLs to the file ids that a record stores. Each URL must be
 * in the record's `currentUrls` or be an upload of the actor; otherwise 404.
 */
export async function resolveImageIds(
  tx: Write,
  urls: string[],
  currentUrls: OptionalUrl[] = [],
) {
  const uniqueUrls = [...new Set(urls)];
  const addedIds = uniqueUrls
    .filter(url => !currentUrls.includes(url))
    .map(url => basename(url));
  if (addedIds.length > 0) {
    const ownUploads = await selectImages(tx)
      .where('uploadedBy', '=', tx.actor.userId)
      .where(amongIds('id', addedIds))
      .execute();
    if (ownUploads.length < addedIds.length) {
      throw notFound('image');
    }
  }
  return uniqueUrls.map(url => basename(url));
}

/** `resolveImageIds` for one column. Null (clear) and undefined (keep) pass through. */
export async function resolveImageId(
  tx: Write,
  url: OptionalUrl,
  currentUrl?: OptionalUrl,
) {
  if (!url) {
    return url;
  }
  const [id] = await resolveImageIds(tx, [url], [currentUrl]);
  return id;
}
