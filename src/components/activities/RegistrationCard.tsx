import {routes} from '@hallkeep/contract';
import type {BodyOf, Registration} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {ActionCheckRow, ActionIconButton, Card, RowCard} from '../common';

type Changes = Omit<BodyOf<typeof routes.updateRegistration>, 'version'>;

export function RegistrationCard({item}: {item: Registration}) {
  const {personName, attended} = item;
  const {instant} = useWorkspace();
  const updateRegistration = useWrite(routes.updateRegistration);
  const saveChanges = (changes: Changes) =>
    updateRegistration({
      id: item.postId,
      registrationId: item.id,
      body: {...changes, version: item.version},
    });

  if (item.status === 'cancelled') {
    return (
      <RowCard
        title={personName}
        details={['Cancelled']}
        trailing={
          <ActionIconButton
            icon="restore"
            label={`Sign up again: ${personName}`}
            onPress={() => saveChanges({status: 'registered'})}
          />
        }
      />
    );
  }
  return (
    <Card className="flex-row items-center pr-2">
      <ActionCheckRow
        title={personName}
        detail={
          attended ? 'Attended' : `Signed up · ${instant(item.registeredAt)}`
        }
        checked={attended}
        onToggle={() => saveChanges({attended: !attended})}
      />
      <ActionIconButton
        icon="account-remove-outline"
        tone="muted"
        label={`Cancel sign-up: ${personName}`}
        confirm={{
          title: `Take ${personName} off the list?`,
          message: 'Their place becomes free for someone else.',
          confirmLabel: 'Cancel sign-up',
          danger: true,
        }}
        onPress={() => saveChanges({status: 'cancelled'})}
      />
    </Card>
  );
}
