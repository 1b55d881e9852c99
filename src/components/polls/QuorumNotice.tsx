import {describeQuorum} from '@hallkeep/contract';
import {Notice} from '../common';

interface Props {
  count: number;
  quorum: number | null;
  /** False while `count` can still grow. */
  isFinal: boolean;
}

export function QuorumNotice({count, quorum, isFinal}: Props) {
  const message = describeQuorum(count, quorum);
  if (!message) {
    return null;
  }
  if (count >= (quorum ?? 0)) {
    return <Notice tone="green" icon="check" message={message} />;
  }
  return isFinal ? (
    <Notice tone="yellow" message={message} />
  ) : (
    <Notice message={`${message} yet`} />
  );
}
