import {routes} from '@hallkeep/contract';
import type {MeetingAttendance} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionCheckRow, Card} from '../common';

export function AttendanceCard({item}: {item: MeetingAttendance}) {
  const setAttendance = useWrite(routes.setMeetingAttendance, {
    keyByContent: true,
  });
  const body = {personIds: [item.id], present: !item.present};
  return (
    <Card className="flex-row">
      <ActionCheckRow
        title={item.name}
        detail={item.contact}
        checked={item.present}
        onToggle={() => setAttendance({id: item.meetingId, body})}
      />
    </Card>
  );
}
