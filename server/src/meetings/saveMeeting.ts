import {isMeetingLocked} from '@hallkeep/contract';
import type {BodyOf, Meeting, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {meetings} from './queries';

function requireUnlocked(meeting: Meeting) {
  if (meeting.minutesStatus === 'completed') {
    throw refused('The minutes are signed, so this meeting cannot change.');
  }
  if (isMeetingLocked(meeting)) {
    throw refused(
      'The minutes of this meeting are prepared. Discard or cancel them first.',
    );
  }
}

export async function lockEditableMeeting(tx: Write, id: string) {
  const meeting = await meetings.lock(tx, id);
  requireUnlocked(meeting);
  return meeting;
}

export function createMeeting(
  tx: Write,
  {agenda = [], ...details}: BodyOf<typeof routes.createMeeting>,
) {
  if (details.kind === 'general') {
    tx.announce('meetings', 'everyone');
  }
  return meetings.insert(tx, {...details, agenda: JSON.stringify(agenda)});
}

export async function updateMeeting(
  tx: Write,
  id: string,
  body: BodyOf<typeof routes.updateMeeting>,
) {
  const {version, archived, minutesPublished, ...content} = body;
  const meeting = await meetings.lock(tx, id, version);
  if (Object.keys(content).length > 0) {
    requireUnlocked(meeting);
  }
  if (minutesPublished && meeting.minutesStatus !== 'completed') {
    throw refused('Minutes can be published once everyone has signed.');
  }
  const affectsMembers =
    [meeting.kind, content.kind].includes('general') ||
    minutesPublished !== undefined;
  if (affectsMembers) {
    tx.announce('meetings', 'everyone');
  }
  return meetings.update(tx, id, {
    ...content,
    archived,
    minutesPublished,
    agenda: content.agenda && JSON.stringify(content.agenda),
    resolutions: content.resolutions && JSON.stringify(content.resolutions),
  });
}
