import {countOf} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {resolveImageId} from '../images/resolveImageIds';
import {invalidField, notFound, refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {notifyPostReaders} from './notifyPostReaders';
import {postDetails} from './postDetails';
import type {PostRow} from './postDetails';

function assertValidAudience(post: PostRow) {
  const {kind, mailAudience, mailUnitIds, delivery} = post;
  if (delivery.units.length < new Set(mailUnitIds).size) {
    throw notFound('unit');
  }
  const needsUnits = kind === 'announcement' && mailAudience === 'units';
  if (needsUnits && mailUnitIds.length === 0) {
    throw invalidField('mailUnitIds', 'Choose at least one unit.');
  }
}

function assertRegistrationsKept(post: PostRow) {
  const {kind, status, capacity, registeredCount} = post;
  if (registeredCount === 0) {
    return;
  }
  const cause = `${countOf(registeredCount, 'member has', 'members have')} signed up`;
  if (kind !== 'event') {
    throw refused(`${cause}, so this must stay an activity.`, 'kind');
  }
  if (status === 'draft') {
    throw refused(`${cause}. Archive it to call it off.`, 'status');
  }
  if (capacity !== null && capacity < registeredCount) {
    throw refused(`${cause} already.`, 'capacity');
  }
}

/** Validates the saved row, which combines a PATCH with the stored values. An error rolls it back. */
async function completeSave(tx: Write, post: PostRow, before?: PostRow) {
  assertValidAudience(post);
  assertRegistrationsKept(post);
  await notifyPostReaders(tx, post, before);
  return postDetails.get(tx, post.id);
}

export async function createPost(
  tx: Write,
  {imageUrl, ...fields}: BodyOf<typeof routes.createPost>,
) {
  const post = await postDetails.insert(tx, {
    ...fields,
    imageId: await resolveImageId(tx, imageUrl),
    publishedAt: fields.status === 'published' ? tx.now : null,
  });
  return completeSave(tx, post);
}

export async function updatePost(
  tx: Write,
  id: string,
  {version, imageUrl, ...changes}: BodyOf<typeof routes.updatePost>,
) {
  const before = await postDetails.lock(tx, id, version);
  const isFirstPublication =
    changes.status === 'published' && !before.publishedAt;
  const post = await postDetails.update(tx, id, {
    ...changes,
    imageId: await resolveImageId(tx, imageUrl, before.imageUrl),
    publishedAt: isFirstPublication ? tx.now : undefined,
  });
  return completeSave(tx, post, before);
}
