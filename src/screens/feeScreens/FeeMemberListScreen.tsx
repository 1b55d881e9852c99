import {useState} from 'react';
import {routes} from '@hallkeep/contract';
import {AssignMembersSheet} from '../../components/fees/AssignMembersSheet';
import {FeeMemberCard} from '../../components/fees/FeeMemberCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

/** `id` is the id of a fee schedule. */
export function FeeMemberListScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const {can} = useWorkspace();
  const [isAssigning, setAssigning] = useState(false);
  return (
    <>
      <ListPage
        title="Assigned members"
        route={routes.listFeeMembers}
        input={{id, query: {assigned: true}}}
        searchHint="Name, phone or e-mail"
        Card={FeeMemberCard}
        add={
          can('billing:full') && {
            label: 'Assign members',
            onPress: () => setAssigning(true),
          }
        }
        empty={{
          icon: 'account-group',
          title: 'Nobody pays this fee yet',
          message: 'Only assigned members are billed.',
        }}
      />
      {isAssigning && (
        <AssignMembersSheet
          feeScheduleId={id}
          onClose={() => setAssigning(false)}
        />
      )}
    </>
  );
}
