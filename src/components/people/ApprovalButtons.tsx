import {routes} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton, ButtonRow} from '../common';

export function ApprovalButtons({person}: {person: Person}) {
  const {id, version, name, membershipId, membershipVersion} = person;
  const approvePeople = useWrite(routes.approvePeople);
  const updatePerson = useWrite(routes.updatePerson);
  const updateMembership = useWrite(routes.updateMembership);

  // If only the membership is pending, declining keeps the person's status.
  const declinePerson = () =>
    person.status !== 'waiting' && membershipId && membershipVersion
      ? updateMembership({
          id: membershipId,
          body: {version: membershipVersion, status: 'left'},
        })
      : updatePerson({id, body: {version, status: 'left'}});
  return (
    <ButtonRow>
      <ActionButton
        pill
        look="outline"
        label="Decline"
        confirm={{
          title: `Decline ${name}?`,
          message: 'They will not be let in.',
        }}
        onPress={declinePerson}
      />
      <ActionButton
        pill
        label="Approve"
        done="Approved"
        onPress={() => approvePeople({body: {personIds: [id]}})}
      />
    </ButtonRow>
  );
}
