import {canChangePersonStatus, rolesManagedBy} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, ButtonRow, SheetButton} from '../common';
import {RoleSheet} from '../team/RoleSheet';
import {PersonStatusSheet} from './PersonStatusSheet';

function getCurrentMembership(person: Person) {
  const {membershipId: id, membershipVersion: version, role} = person;
  return id && version && role && person.membershipStatus !== 'left'
    ? {id, version, role}
    : undefined;
}

export function PersonActions({person}: {person: Person}) {
  const stack = useStack();
  const workspace = useWorkspace();
  const membership = getCurrentMembership(person);
  const canManage = rolesManagedBy(workspace).includes(
    membership?.role ?? 'member',
  );
  const canSetStatus =
    person.status !== 'waiting' && canChangePersonStatus(workspace, person);
  return (
    <ButtonRow>
      {workspace.can('messages:work') && (
        <Button
          pill
          look="outline"
          label="Message"
          onPress={() => stack.navigate('Thread', {id: person.id})}
        />
      )}
      {canManage && canSetStatus && (
        <SheetButton pill look="outline" label="Status">
          {close => <PersonStatusSheet person={person} onClose={close} />}
        </SheetButton>
      )}
      {canManage && membership && workspace.can('team:work') && (
        <SheetButton pill look="outline" label="Role">
          {close => (
            <RoleSheet
              subtitle={person.name}
              membership={membership}
              onClose={close}
            />
          )}
        </SheetButton>
      )}
    </ButtonRow>
  );
}
