import {inWords} from '@hallkeep/contract';
import type {DocumentStatus, MeetingSummary} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {EventDateBadge} from '../activities/EventDateBadge';
import {RowCard} from '../common';
import type {Status} from '../common';

const signingPill: Status = {label: 'Signing', tone: 'blue'};

const minutesPills: Record<DocumentStatus, Status | undefined> = {
  drafted: {label: 'To send', tone: 'yellow'},
  pending: signingPill,
  signed: signingPill,
  completed: {label: 'Signed', tone: 'green'},
  cancelled: undefined,
};

export function MeetingCard({item: meeting}: {item: MeetingSummary}) {
  const stack = useStack();
  const {instant} = useWorkspace();
  const status = meeting.minutesPublished ? 'completed' : meeting.minutesStatus;
  return (
    <RowCard
      leading={<EventDateBadge eventAt={meeting.startsAt} />}
      title={meeting.title}
      details={[instant(meeting.startsAt), inWords(meeting.kind)]}
      status={status ? minutesPills[status] : undefined}
      onPress={() => stack.navigate('Meeting', {id: meeting.id})}
    />
  );
}
