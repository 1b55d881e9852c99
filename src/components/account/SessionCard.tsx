import {format} from 'date-fns/format';
import {routes} from '@hallkeep/contract';
import type {DeviceSession} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton, ButtonRow, Facts, RowCard} from '../common';

// An account has no time zone of its own, so this uses the phone's.
const formatLocalTime = (instant: string) =>
  format(instant, 'd MMM yyyy, HH:mm');

export function SessionCard({item}: {item: DeviceSession}) {
  const endSession = useWrite(routes.endSession);
  const deviceName = item.deviceName ?? 'Unnamed device';
  return (
    <RowCard
      icon="cellphone"
      title={deviceName}
      status={item.current ? {label: 'This device', tone: 'green'} : undefined}>
      <Facts
        of={{
          'Last active': !item.current && formatLocalTime(item.refreshedAt),
          'Signed in': formatLocalTime(item.createdAt),
          'IP address': item.ip,
        }}
      />
      {!item.current && (
        <ButtonRow>
          <ActionButton
            pill
            look="danger"
            label="Sign out device"
            confirm={{
              title: `Sign out ${deviceName}?`,
              message:
                'It loses access at once, and needs a new code to sign in again.',
            }}
            done="Device signed out"
            onPress={() => endSession({id: item.id})}
          />
        </ButtonRow>
      )}
    </RowCard>
  );
}
