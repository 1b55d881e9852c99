import type {MeetingAttendance} from '@hallkeep/contract';
import {Avatar, RowCard} from '../common';

export function AttendeeCard({item}: {item: MeetingAttendance}) {
  return (
    <RowCard
      leading={<Avatar name={item.name} />}
      title={item.name}
      details={[item.contact]}
    />
  );
}
