import {getMinutesFileName} from '@hallkeep/contract';
import {createDocument} from '../documents/drafts';
import {refused} from '../platform/AppError';
import {renderPdf} from '../platform/pdf/renderPdf';
import type {Write} from '../platform/scopes';
import {hasPassed} from '../polls/advancePoll';
import {polls} from '../polls/queries';
import {listAttendees} from './attendance';
import {buildMinutesContent} from './buildMinutesContent';
import {getMinutesSigners} from './getMinutesSigners';
import {meetings} from './queries';
import {lockEditableMeeting} from './saveMeeting';

async function getClosedPolls(tx: Write, meetingId: string) {
  const linkedPolls = await polls
    .select(tx)
    .where('meetingId', '=', meetingId)
    .orderBy('closesAt')
    .orderBy('polls.id')
    .execute();
  const unclosedPoll = linkedPolls.find(({status}) => status !== 'closed');
  if (unclosedPoll) {
    throw refused(
      `“${unclosedPoll.question}” has no result yet. Wait for it to close, or unlink it from this meeting.`,
    );
  }
  return linkedPolls;
}

/** Replaces the link to a cancelled document, if there is one. */
async function linkDocument(tx: Write, meetingId: string, documentId: string) {
  await tx.db
    .insertInto('minutesDocuments')
    .values({workspaceId: tx.workspace.id, meetingId, documentId})
    .onConflict(conflict =>
      conflict.columns(['workspaceId', 'meetingId']).doUpdateSet({documentId}),
    )
    .execute();
}

/**
 * Stores the meeting's record as a drafted document with signers and fields.
 * The pages of `uploadedPdf`, which must have passed `inspectUpload`, come first.
 */
export async function prepareMinutes(
  tx: Write,
  meetingId: string,
  uploadedPdf?: Buffer,
) {
  const {workspace} = tx;
  const meeting = await lockEditableMeeting(tx, meetingId);
  if (!hasPassed(tx, meeting.startsAt)) {
    throw refused('Minutes can be prepared once the meeting has started.');
  }
  const signers = await getMinutesSigners(tx);
  const content = buildMinutesContent({
    workspace,
    meeting,
    signers,
    polls: await getClosedPolls(tx, meetingId),
    attendees: await listAttendees(tx, meetingId),
  });
  const document = await createDocument(tx, {
    ...(await renderPdf({...content, basePdf: uploadedPdf})),
    title: content.title,
    fileName: getMinutesFileName(meeting, workspace.timeZone),
    signers,
  });
  await linkDocument(tx, meetingId, document.id);
  return meetings.get(tx, meetingId);
}
