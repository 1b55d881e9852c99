import {isDeepStrictEqual} from 'node:util';
import {raiseAlert} from '../alerts/raiseAlert';
import type {NewAlert} from '../alerts/raiseAlert';
import type {Write} from '../platform/scopes';
import {formatDateAndVenue, mailAnnouncement} from './mailAnnouncement';
import type {PostRow} from './postDetails';

const isVisible = (post?: PostRow) =>
  post?.status === 'published' && !post.archived;

async function alertRegistrants(tx: Write, alert: Omit<NewAlert, 'to'>) {
  const registrations = await tx.db
    .selectFrom('registrations')
    .select('personId')
    .where('workspaceId', '=', tx.workspace.id)
    .where('postId', '=', alert.entityId)
    .where('status', '=', 'registered')
    .execute();
  const personIds = registrations.map(({personId}) => personId);
  await raiseAlert(tx, {...alert, to: {personIds}});
}

async function notifyActivityChange(tx: Write, post: PostRow, before: PostRow) {
  if (post.eventAt !== null && new Date(post.eventAt) < tx.now) {
    return;
  }
  const hasMoved =
    post.eventAt !== before.eventAt || post.venue !== before.venue;
  if (!isVisible(post)) {
    await alertRegistrants(tx, {
      kind: 'activity_cancelled',
      entityId: post.id,
      title: 'An activity is called off',
      body: post.title,
    });
  } else if (hasMoved || !isVisible(before)) {
    await alertRegistrants(tx, {
      kind: 'activity_changed',
      entityId: post.id,
      title: `${post.title} ${hasMoved ? 'has moved' : 'is on again'}`,
      body: formatDateAndVenue(tx, post),
    });
  }
}

async function notifyAnnouncement(tx: Write, post: PostRow, before?: PostRow) {
  if (!before?.publishedAt) {
    await raiseAlert(tx, {
      kind: 'announcement',
      entityId: post.id,
      title: 'New announcement',
      body: post.title,
      to: {roles: ['member']},
    });
  }
  // Editing only the text must not mail people who joined after publication.
  const isAudienceUnchanged =
    isVisible(before) &&
    before?.kind === 'announcement' &&
    before.mailAudience === post.mailAudience &&
    isDeepStrictEqual(before.mailUnitIds, post.mailUnitIds);
  if (post.mailAudience !== 'nobody' && !isAudienceUnchanged) {
    await mailAnnouncement(tx, post);
  }
}

/** Sends the live event, alerts and mails of a save. `before` is omitted for a new post. */
export async function notifyPostReaders(
  tx: Write,
  post: PostRow,
  before?: PostRow,
) {
  if (!isVisible(post) && !isVisible(before)) {
    return;
  }
  tx.announce('wall');
  if (post.kind === 'announcement' && isVisible(post)) {
    await notifyAnnouncement(tx, post, before);
  }
  if (before && post.registeredCount > 0) {
    await notifyActivityChange(tx, post, before);
  }
}
