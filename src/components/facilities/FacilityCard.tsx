import {countOf} from '@hallkeep/contract';
import type {Facility} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {RowCard} from '../common';
import {formatOpeningHours} from './facilityDisplay';

export function FacilityCard({item}: {item: Facility}) {
  const stack = useStack();
  return (
    <RowCard
      icon="calendar-clock"
      title={item.name}
      details={[
        formatOpeningHours(item),
        item.capacity > 1 && countOf(item.capacity, 'place'),
      ]}
      status={
        item.requestCount > 0
          ? {label: `${item.requestCount} to approve`, tone: 'blue'}
          : undefined
      }
      onPress={() => stack.navigate('Facility', {id: item.id})}
    />
  );
}
