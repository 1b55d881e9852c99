import {countOf} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {Notice} from '../common';

export function ApprovalNotice({count}: {count: number}) {
  const stack = useStack();
  return (
    <Notice
      tone="yellow"
      icon="account-clock"
      message={`${countOf(count, 'person is', 'people are')} waiting`}
      action={{label: 'Approve', onPress: () => stack.navigate('Approval')}}
    />
  );
}
