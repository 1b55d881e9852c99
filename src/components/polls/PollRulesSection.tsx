import {inWords} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Card, Facts, Section} from '../common';

export function PollRulesSection({poll}: {poll: Poll}) {
  const {instant} = useWorkspace();
  return (
    <Section title="Rules">
      <Card>
        <Facts
          of={{
            From: instant(poll.opensAt),
            Until: instant(poll.closesAt),
            Seats: poll.seats > 1 && String(poll.seats),
            Roles: poll.eligibleRoles.map(inWords).join(', '),
            Fees: poll.paidUpOnly && 'Paid-up members only',
            Quorum:
              !!poll.quorumPercent && `${poll.quorumPercent}% of the roll`,
          }}
        />
      </Card>
    </Section>
  );
}
