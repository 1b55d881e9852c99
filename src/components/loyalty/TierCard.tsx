import {
  countOf,
  formatMoneyShort,
  formatNumber,
  toMinor,
} from '@hallkeep/contract';
import type {Tier} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Facts, RowCard} from '../common';

export const formatRateLabel = (currency: string) =>
  `Points per ${formatMoneyShort(toMinor(1, currency), currency)}`;

export function TierRow({item, onPress}: {item: Tier; onPress?(): void}) {
  const {currency} = useWorkspace();
  return (
    <RowCard
      icon="crown"
      title={item.name}
      details={[`From ${countOf(item.minPoints, 'point')}`]}
      onPress={onPress}>
      <Facts
        of={{
          [formatRateLabel(currency)]: String(item.pointsPerUnit),
          'Anniversary points': formatNumber(item.anniversaryPoints),
        }}
      />
    </RowCard>
  );
}

export function TierCard({item}: {item: Tier}) {
  const stack = useStack();
  return (
    <TierRow
      item={item}
      onPress={() => stack.navigate('Tier', {id: item.id})}
    />
  );
}
