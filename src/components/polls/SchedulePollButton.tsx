import {countOf, routes} from '@hallkeep/contract';
import type {Poll, ReplyOf} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {useNow} from '../../utils/time/useNow';
import {ActionButton} from '../common';

interface Props {
  poll: Poll;
  preview?: ReplyOf<typeof routes.getRollPreview>;
}

export function SchedulePollButton({poll, preview}: Props) {
  const {id, version} = poll;
  const {instant} = useWorkspace();
  const schedule = useWrite(routes.schedulePoll);
  const opensNow = new Date(poll.opensAt) <= useNow();
  const sentences = [
    `Voting opens ${opensNow ? 'now' : instant(poll.opensAt)} and closes ${instant(poll.closesAt)}.`,
    'Once it is open, nobody can change it or close it early.',
  ];
  if (preview) {
    sentences.push(
      `As of now, ${countOf(preview.eligible, 'person', 'people')} can vote.`,
    );
  }
  if (preview?.withoutAccountCount) {
    sentences.push(
      `${countOf(preview.withoutAccountCount, 'member')} without an account cannot vote.`,
    );
  }
  const label = opensNow ? 'Open voting' : 'Schedule voting';
  return (
    <ActionButton
      label={label}
      confirm={{title: `${label}?`, message: sentences.join(' ')}}
      done={opensNow ? 'Voting is open' : 'Poll scheduled'}
      onPress={() => schedule({id, body: {version}})}
    />
  );
}
