import {formatNumber} from '@hallkeep/contract';
import type {Unit} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {RowCard} from '../common';

export const areaOf = ({areaSqm}: Unit) =>
  areaSqm ? `${formatNumber(areaSqm)} m²` : 'No area';

export function UnitCard({item}: {item: Unit}) {
  const stack = useStack();
  return (
    <RowCard
      icon="home-city"
      title={item.label}
      details={[areaOf(item), item.residentNames ?? 'Vacant']}
      onPress={() => stack.navigate('Unit', {id: item.id})}
    />
  );
}
