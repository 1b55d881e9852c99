import {routes} from '@hallkeep/contract';
import {ListPage} from '../../components/pages';
import {MembershipCard} from '../../components/team/MembershipCard';
import {useStack} from '../../navigator/navigation';

export function TeamScreen() {
  const stack = useStack();
  return (
    <ListPage
      title="Team and roles"
      route={routes.listMemberships}
      searchHint="Name or e-mail"
      filters={[
        {label: 'Team', query: {team: true}},
        {label: 'Members', query: {team: false}},
        {label: 'To approve', query: {needsApproval: true}},
        {label: 'Invited', query: {status: 'invited'}},
        {label: 'Suspended', query: {status: 'suspended'}},
      ]}
      Card={MembershipCard}
      add={{label: 'Invite someone', onPress: () => stack.navigate('Invite')}}
      empty={{
        icon: 'account-key',
        title: 'Nobody here yet',
        message: 'Invite colleagues and give each a role.',
      }}
    />
  );
}
