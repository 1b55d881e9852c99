import {routes} from '@hallkeep/contract';
import type {MeetingAttendance} from '@hallkeep/contract';
import {useIsOffline} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';
import {Card, CheckRow} from '../common';

export function AttendanceCard({item}: {item: MeetingAttendance}) {
  const isOffline = useIsOffline();
  const {run, isBusy} = useTask();
  const setAttendance = useWrite(routes.setMeetingAttendance, {
    keyByContent: true,
  });
  const body = {personIds: [item.id], present: !item.present};
  return (
    <Card className="flex-row">
      <CheckRow
        title={item.name}
        detail={item.contact}
        checked={item.present}
        disabled={isOffline || isBusy}
        onToggle={() => run(() => setAttendance({id: item.meetingId, body}))}
      />
    </Card>
  );
}
