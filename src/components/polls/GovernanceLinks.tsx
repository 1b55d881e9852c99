import {useStack} from '../../navigator/navigation';
import {Button, ButtonRow} from '../common';

/** Leads members, who have no module tab, to meetings and the committee. */
export function GovernanceLinks() {
  const stack = useStack();
  return (
    <ButtonRow>
      <Button
        pill
        look="outline"
        icon="gavel"
        label="Meetings"
        onPress={() => stack.navigate('MeetingList')}
      />
      <Button
        pill
        look="outline"
        icon="account-tie"
        label="Committee"
        onPress={() => stack.navigate('Committee')}
      />
    </ButtonRow>
  );
}
