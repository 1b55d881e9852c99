import {formatNumber} from '@hallkeep/contract';
import type {PostDetail} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, Facts, RowCard, Section} from '../common';
import {CapacityMeter} from './CapacityMeter';
import {SignUpButton} from './SignUpButton';

export function SignUpSection({activity}: {activity: PostDetail}) {
  const {id, regDeadline, attendedCount = 0} = activity;
  const stack = useStack();
  const {can, instant} = useWorkspace();
  return (
    <Section title="Sign-ups">
      <Card>
        <CapacityMeter activity={activity} />
        <Facts
          of={{
            Deadline: regDeadline && instant(regDeadline),
            Attended: attendedCount > 0 && formatNumber(attendedCount),
          }}
        />
        <SignUpButton activity={activity} />
      </Card>
      {can('activities:read') && activity.publishedAt !== null && (
        <RowCard
          icon="clipboard-check-outline"
          title="Sign-up list"
          details={['Add members and tick attendance']}
          onPress={() => stack.navigate('RegistrationList', {id})}
        />
      )}
    </Section>
  );
}
