import {addHours} from 'date-fns/addHours';
import {addWeeks} from 'date-fns/addWeeks';
import {max} from 'date-fns/max';
import {startOfMinute} from 'date-fns/startOfMinute';
import {rolesIn, routes} from '@hallkeep/contract';
import type {Meeting, Poll} from '@hallkeep/contract';
import {Card, optionsOf} from '../../components/common';
import {
  CheckField,
  ChoiceField,
  InstantField,
  NumberField,
  TextField,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import {PollOptionsField} from '../../components/polls/PollOptionsField';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

function buildDefaultValues(meeting?: Meeting) {
  const now = startOfMinute(new Date());
  const opensAt = meeting ? max([now, meeting.startsAt]) : now;
  const closesAt = meeting ? addHours(opensAt, 1) : addWeeks(opensAt, 1);
  return {
    meetingId: meeting?.id,
    options: [{label: ''}, {label: ''}],
    seats: 1,
    opensAt: opensAt.toISOString(),
    closesAt: closesAt.toISOString(),
    anonymous: true,
    eligibleRoles: rolesIn.org.filter(role => role !== 'staff'),
  };
}

export function PollFormScreen({
  route,
}: ScreenProps<{poll?: Poll; meeting?: Meeting} | undefined>) {
  const stack = useStack();
  const {poll, meeting} = route.params ?? {};
  const save = useSave(routes.createPoll, routes.updatePoll, poll);
  return (
    <FormPage
      title={poll ? 'Edit poll' : 'New poll'}
      schema={routes.createPoll.body}
      initial={poll ?? buildDefaultValues(meeting)}
      submitLabel="Save draft"
      onSubmit={save}
      onSaved={
        poll ? undefined : ({id, status}) => stack.replace('Poll', {id, status})
      }
      done="Draft saved">
      <Card>
        <TextField
          name="question"
          label="Question"
          placeholder="Who should join the committee?"
          autoFocus={!poll}
        />
        <TextField
          multiline
          name="description"
          label="Background"
          placeholder="Optional"
        />
      </Card>
      <Card>
        <PollOptionsField />
        <NumberField
          name="seats"
          label="Seats"
          hint="How many options win. Each voter may choose up to this many."
        />
      </Card>
      <Card>
        <InstantField name="opensAt" label="Opens" />
        <InstantField name="closesAt" label="Closes" />
      </Card>
      <Card>
        <ChoiceField
          name="eligibleRoles"
          label="Who can vote"
          options={optionsOf(rolesIn.org)}
        />
        <CheckField
          name="paidUpOnly"
          label="Paid-up members only"
          hint="Leaves out anyone with an overdue fee when voting opens."
        />
        <CheckField
          name="anonymous"
          label="Anonymous"
          hint="Only the counts are kept. Not even an owner can see who chose what."
        />
        <NumberField
          name="quorumPercent"
          label="Quorum in %"
          placeholder="Optional"
          hint="The share of the roll that must vote or abstain."
        />
      </Card>
    </FormPage>
  );
}
