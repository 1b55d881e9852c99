import {routes} from '@hallkeep/contract';
import {AttendanceCard} from '../../components/meetings/AttendanceCard';
import {AttendanceSummaryCard} from '../../components/meetings/AttendanceSummaryCard';
import {AttendeeCard} from '../../components/meetings/AttendeeCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useRead} from '../../store/queries';

const editorFilters = [
  {label: 'All'},
  {label: 'Present', query: {present: true}},
  {label: 'Absent', query: {present: false}},
];

export function MeetingAttendanceScreen({
  route,
}: ScreenProps<{id: string; canEdit: boolean}>) {
  const {id, canEdit} = route.params;
  const meeting = useRead(routes.getMeeting, {id}).data;
  return (
    <ListPage
      title="Attendance"
      route={routes.listMeetingAttendance}
      input={canEdit ? {id} : {id, query: {present: true}}}
      searchHint="Name, phone or e-mail"
      filters={canEdit ? editorFilters : undefined}
      summary={meeting && <AttendanceSummaryCard meeting={meeting} />}
      Card={canEdit ? AttendanceCard : AttendeeCard}
      empty={{
        icon: 'account-group',
        title: 'Nobody to list',
        message: canEdit
          ? 'Add your members first, then tick those who attend.'
          : 'Nobody has been marked present.',
      }}
    />
  );
}
