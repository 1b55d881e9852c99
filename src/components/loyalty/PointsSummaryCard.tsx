import {View} from 'react-native';
import {
  countOf,
  findNextTier,
  findTier,
  formatNumber,
  routes,
} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {useRead} from '../../store/queries';
import {ProgressBar, RowCard, Text} from '../common';
import {getTierPill} from '../people/PersonCard';

export function PointsSummaryCard({person}: {person?: Person}) {
  const tiers = useRead(routes.listTiers, {}).data?.items ?? [];
  if (!person) {
    return null;
  }
  const {points} = person;
  const nextTier = findNextTier(tiers, points);
  const tierStart = findTier(tiers, points)?.minPoints ?? 0;
  return (
    <RowCard
      icon="star-four-points"
      title={countOf(points, 'point')}
      details={[`${formatNumber(person.pointsBalance)} to spend`]}
      status={getTierPill(person)}>
      {nextTier && (
        <View className="gap-1">
          <ProgressBar
            label={`Progress to ${nextTier.name}`}
            fraction={(points - tierStart) / (nextTier.minPoints - tierStart)}
          />
          <Text size={14} tone="muted">
            {countOf(nextTier.minPoints - points, 'point')} to {nextTier.name}
          </Text>
        </View>
      )}
    </RowCard>
  );
}
