import {formatOptionLabels, routes} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {useDownload} from '../../store/queries';
import {ActionButton, Card, Section, Text} from '../common';
import {HashBox} from './HashBox';

interface Props {
  poll: Poll;
  resultHash: string;
}

export function ResultCheckSection({poll, resultHash}: Props) {
  const download = useDownload(routes.downloadPollResult);
  return (
    <Section title="Check this result">
      <Card>
        <HashBox label="Result hash" hash={resultHash} />
        <Text size={14} tone="muted">
          This is the SHA-256 of the result file, which lists every receipt and
          then the counts for {formatOptionLabels(poll.options)}, in that order.
          Any later change to the result would give a different hash.
        </Text>
        <ActionButton
          look="outline"
          icon="download"
          label="Download result file"
          onPress={() => download({id: poll.id}, 'poll-result.txt')}
        />
      </Card>
    </Section>
  );
}
