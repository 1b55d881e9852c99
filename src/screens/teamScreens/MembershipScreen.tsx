import {inWords, personNouns, rolesManagedBy, routes} from '@hallkeep/contract';
import {Avatar, Facts, RowCard} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {MembershipActions} from '../../components/team/MembershipActions';
import {holderOf} from '../../components/team/MembershipCard';
import {membershipPills} from '../../constants/memberships';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

export function MembershipScreen({route}: ScreenProps<{id: string}>) {
  const workspace = useWorkspace();
  return (
    <RecordPage
      title="Access"
      reading={useRead(routes.getMembership, route.params)}>
      {membership => (
        <>
          <RowCard
            leading={<Avatar name={holderOf(membership)} />}
            title={holderOf(membership)}
            status={membershipPills[membership.status]}>
            <Facts
              of={{
                Role: inWords(membership.role),
                'E-mail': membership.email,
                [`Linked ${personNouns[workspace.module]}`]:
                  membership.personName,
                Added: workspace.instant(membership.createdAt),
              }}
            />
          </RowCard>
          {rolesManagedBy(workspace).includes(membership.role) && (
            <MembershipActions membership={membership} />
          )}
        </>
      )}
    </RecordPage>
  );
}
