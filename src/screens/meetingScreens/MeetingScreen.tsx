import {formatMeetingKind, isMeetingLocked, routes} from '@hallkeep/contract';
import {EventDateBadge} from '../../components/activities/EventDateBadge';
import {
  ArchiveButton,
  Button,
  Card,
  Facts,
  NumberedList,
  RowCard,
  Section,
} from '../../components/common';
import {AttendanceSummaryCard} from '../../components/meetings/AttendanceSummaryCard';
import {MeetingPollsSection} from '../../components/meetings/MeetingPollsSection';
import {MinutesSection} from '../../components/meetings/MinutesSection';
import {RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function MeetingScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const stack = useStack();
  const {can, instant} = useWorkspace();
  const updateMeeting = useWrite(routes.updateMeeting);
  const reading = useRead(routes.getMeeting, {id});
  const signingTerms = useRead(
    routes.listOfficeTerms,
    can('polls:full') ? {query: {signsMinutes: true}} : null,
  ).data?.items;
  const canEdit =
    can('polls:full') && !!reading.data && !isMeetingLocked(reading.data);
  return (
    <RecordPage
      title="Meeting"
      reading={reading}
      sections={
        <MeetingPollsSection
          meetingId={id}
          editableMeeting={canEdit ? reading.data : undefined}
        />
      }
      renderEnd={meeting => (
        <>
          <MinutesSection
            meeting={meeting}
            canEdit={canEdit}
            signingTerms={signingTerms}
          />
          {can('polls:full') && (
            <ArchiveButton
              record={meeting}
              update={updateMeeting}
              effect="It moves to the Archived list. Its polls and minutes stay."
            />
          )}
        </>
      )}
      onEdit={canEdit && (meeting => stack.navigate('MeetingForm', {meeting}))}>
      {meeting => (
        <>
          <RowCard
            leading={<EventDateBadge eventAt={meeting.startsAt} />}
            title={meeting.title}
            details={[
              formatMeetingKind(meeting),
              meeting.archived && 'Archived',
            ]}>
            <Facts
              of={{When: instant(meeting.startsAt), Where: meeting.venue}}
            />
          </RowCard>
          {meeting.agenda.length > 0 && (
            <Section title="Agenda">
              <Card>
                <NumberedList items={meeting.agenda.map(({text}) => text)} />
              </Card>
            </Section>
          )}
          <Section
            title="Attendance"
            action={
              can('polls:read') && (
                <Button
                  look="link"
                  label={canEdit ? 'Take attendance' : 'See who came'}
                  onPress={() =>
                    stack.navigate('MeetingAttendance', {id, canEdit})
                  }
                />
              )
            }>
            <AttendanceSummaryCard meeting={meeting} />
          </Section>
        </>
      )}
    </RecordPage>
  );
}
