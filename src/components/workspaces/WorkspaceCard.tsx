import {inWords, moduleNames, routes} from '@hallkeep/contract';
import type {Workspace} from '@hallkeep/contract';
import {moduleIcons} from '../../constants/modules';
import {membershipPills} from '../../constants/memberships';
import {useStack} from '../../navigator/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useWrite} from '../../store/queries';
import {workspaceOpened} from '../../store/slices/sessionSlice';
import {ActionButton, ButtonRow, RowCard} from '../common';

export function WorkspaceCard({item}: {item: Workspace}) {
  const stack = useStack();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(
    ({session}) => session.workspace?.id === item.id,
  );
  const answerInvitation = useWrite(routes.answerInvitation);
  const answer = (accept: boolean) =>
    answerInvitation({workspaceId: item.id, body: {accept}});
  const open = () =>
    isOpen ? stack.popToTop() : dispatch(workspaceOpened(item));

  const isActive = item.status === 'active';
  const currentStatus = isOpen
    ? ({label: 'Current', tone: 'purple'} as const)
    : undefined;
  const mustAccept = item.status === 'invited' && item.role === 'owner';
  const awaitsApproval =
    !isActive && !mustAccept && item.status !== 'suspended';
  return (
    <RowCard
      icon={moduleIcons[item.module]}
      title={item.name}
      details={[
        moduleNames[item.module],
        inWords(item.role),
        awaitsApproval && 'Waiting for approval',
      ]}
      status={isActive ? currentStatus : membershipPills[item.status]}
      onPress={isActive ? open : undefined}>
      {awaitsApproval && (
        <ButtonRow>
          <ActionButton
            pill
            look="outline"
            label="Withdraw"
            confirm={{
              title: `Stop waiting to join ${item.name}?`,
              message:
                'You will need an invitation or its code to apply again.',
            }}
            onPress={() => answer(false)}
          />
        </ButtonRow>
      )}
      {mustAccept && (
        <ButtonRow>
          <ActionButton
            pill
            look="outline"
            label="Decline"
            confirm={{
              title: 'Decline this invitation?',
              message: 'You will need a new one to join.',
            }}
            onPress={() => answer(false)}
          />
          <ActionButton
            pill
            label="Accept"
            onPress={async () => dispatch(workspaceOpened(await answer(true)))}
          />
        </ButtonRow>
      )}
    </RowCard>
  );
}
