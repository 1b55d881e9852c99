import {describeQuorum} from '@hallkeep/contract';
import {Notice} from '../common';

interface Props {
  count: number;
  quorum: number | null;
}

export function QuorumNotice({count, quorum}: Props) {
  const message = describeQuorum(count, quorum);
  if (!message) {
    return null;
  }
  const isMet = count >= (quorum ?? 0);
  return <Notice tone={isMet ? 'green' : 'yellow'} message={message} />;
}
