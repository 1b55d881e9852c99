import {useState} from 'react';
import {routes} from '@hallkeep/contract';
import type {BodyOf, Registration} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useIsOffline} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {useTask} from '../../utils/feedback/useTask';
import {Card, CheckRow, ConfirmSheet, IconButton, RowCard} from '../common';

type Changes = Omit<BodyOf<typeof routes.updateRegistration>, 'version'>;

export function RegistrationCard({item}: {item: Registration}) {
  const {personName, attended} = item;
  const {instant} = useWorkspace();
  const {run, isBusy} = useTask();
  const isDisabled = useIsOffline() || isBusy;
  const [isConfirming, setConfirming] = useState(false);
  const updateRegistration = useWrite(routes.updateRegistration);
  const saveChanges = (changes: Changes) =>
    run(() =>
      updateRegistration({
        id: item.postId,
        registrationId: item.id,
        body: {...changes, version: item.version},
      }),
    );

  if (item.status === 'cancelled') {
    return (
      <RowCard
        title={personName}
        details={['Cancelled']}
        trailing={
          <IconButton
            icon="restore"
            label={`Sign up again: ${personName}`}
            disabled={isDisabled}
            onPress={() => saveChanges({status: 'registered'})}
          />
        }
      />
    );
  }
  return (
    <Card className="flex-row items-center pr-2">
      <CheckRow
        title={personName}
        detail={
          attended ? 'Attended' : `Signed up · ${instant(item.registeredAt)}`
        }
        checked={attended}
        disabled={isDisabled}
        onToggle={() => saveChanges({attended: !attended})}
      />
      <IconButton
        icon="account-remove-outline"
        tone="muted"
        label={`Cancel sign-up: ${personName}`}
        disabled={isDisabled}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          danger
          title={`Take ${personName} off the list?`}
          message="Their place becomes free for someone else."
          confirmLabel="Cancel sign-up"
          onConfirm={() => saveChanges({status: 'cancelled'})}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
