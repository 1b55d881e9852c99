import {View} from 'react-native';
import {
  countOf,
  describeOutcome,
  formatNumber,
  getWinnerLabel,
  rankOptions,
} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {Card, Notice, ProgressBar, Section, StatusPill, Text} from '../common';

export function ResultsSection({poll}: {poll: Poll}) {
  const ranked = rankOptions(poll);
  const isUndecided = ranked.every(({outcome}) => outcome === 'lost');
  return (
    <Section title="Result">
      <Card className="gap-4 p-4">
        {isUndecided && (
          <Notice tone="yellow" message={describeOutcome(poll)} />
        )}
        {ranked.map(({id, label, count, outcome}) => (
          <View key={id} className="gap-1.5">
            <View className="flex-row items-center gap-3">
              <Text weight="semibold" className="flex-1">
                {label}
              </Text>
              {outcome === 'won' && (
                <StatusPill label={getWinnerLabel(poll)} tone="green" />
              )}
              {outcome === 'tied' && <StatusPill label="Tied" tone="yellow" />}
              <Text weight="figures">{formatNumber(count)}</Text>
            </View>
            <ProgressBar
              label={`${label}: ${countOf(count, 'vote')}`}
              fraction={count / poll.voted}
            />
          </View>
        ))}
        <Text size={14} tone="muted">
          {countOf(poll.voted, 'ballot')}, including{' '}
          {countOf(poll.abstained ?? 0, 'abstention')}
        </Text>
      </Card>
    </Section>
  );
}
