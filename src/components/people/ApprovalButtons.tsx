import {routes} from '@hallkeep/contract';
import type {Person, PersonStatus} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton, ButtonRow} from '../common';

export function ApprovalButtons({
  person: {id, version, name},
}: {
  person: Person;
}) {
  const update = useWrite(routes.updatePerson);
  const decide = (status: PersonStatus) => () =>
    update({id, body: {version, status}});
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
        onPress={decide('left')}
      />
      <ActionButton
        pill
        label="Approve"
        done="Approved"
        onPress={decide('active')}
      />
    </ButtonRow>
  );
}
