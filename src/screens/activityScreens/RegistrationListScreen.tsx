import {useState} from 'react';
import {formatNumber, getRegistrationState, routes} from '@hallkeep/contract';
import type {RegistrationState} from '@hallkeep/contract';
import {CapacityMeter} from '../../components/activities/CapacityMeter';
import {EventDateBadge} from '../../components/activities/EventDateBadge';
import {RegistrationCard} from '../../components/activities/RegistrationCard';
import {Notice, RowCard} from '../../components/common';
import {RecordSheet, personSource} from '../../components/fields';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';
import {useNow} from '../../utils/time/useNow';

const stateNotices: Partial<Record<RegistrationState, string>> = {
  full: 'Full. To add someone, free a place or edit the activity.',
  closed: 'Sign-up has closed. To add someone, clear or move the deadline.',
};

export function RegistrationListScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const {zone} = useWorkspace();
  const now = useNow();
  const {run} = useTask();
  const [isPicking, setPicking] = useState(false);
  const createRegistration = useWrite(routes.createRegistration, {
    keyByContent: true,
  });
  const activity = useRead(routes.getPost, {id}).data;
  const state = activity && getRegistrationState(activity, now, zone);
  const notice = state && stateNotices[state];

  const summary = activity && (
    <RowCard
      leading={<EventDateBadge eventAt={activity.eventAt} />}
      title={activity.title}
      details={[
        activity.attendedCount
          ? `${formatNumber(activity.attendedCount)} attended`
          : 'Tick each member who attends',
      ]}>
      <CapacityMeter activity={activity} />
      {!!notice && <Notice message={notice} />}
    </RowCard>
  );
  return (
    <>
      <ListPage
        title="Sign-up list"
        route={routes.listRegistrations}
        input={{id}}
        searchHint="Name, phone or e-mail"
        filters={[
          {label: 'All', query: {status: 'registered'}},
          {label: 'Not here', query: {status: 'registered', attended: false}},
          {label: 'Attended', query: {attended: true}},
          {label: 'Cancelled', query: {status: 'cancelled'}},
        ]}
        summary={summary}
        Card={RegistrationCard}
        add={
          state === 'open' && {
            label: 'Sign up a member',
            onPress: () => setPicking(true),
          }
        }
        empty={{
          icon: 'clipboard-check-outline',
          title: 'Nobody has signed up',
          message: 'Members sign up in the app, or you can do it for them.',
        }}
      />
      {isPicking && (
        <RecordSheet
          {...personSource}
          input={{query: {status: 'active'}}}
          title="Sign up a member"
          onPick={person =>
            run(
              () => createRegistration({id, body: {personId: person.id}}),
              `${person.name} is signed up`,
            )
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
