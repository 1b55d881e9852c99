import {View} from 'react-native';
import {formatAge, formatOrderLines, isOrderOpen} from '@hallkeep/contract';
import type {Order} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useNow} from '../../utils/time/useNow';
import {Button, ButtonRow, Notice, Text} from '../common';
import {AdvanceOrderButton} from './AdvanceOrderButton';
import {OrderProgress} from './OrderProgress';
import {OrderRowCard, formatOrderTitle} from './OrderRowCard';

function OpenOrderCard({order}: {order: Order}) {
  const stack = useStack();
  const {money, zone, can} = useWorkspace();
  const now = useNow();
  return (
    <View className="gap-3 rounded-sheet bg-white p-4 shadow-card">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text weight="bold" numberOfLines={2}>
            {formatOrderTitle(order)}
          </Text>
          <Text size={14} tone="muted" numberOfLines={4}>
            {formatOrderLines(order.lines)}
          </Text>
        </View>
        <View className="items-end">
          <Text weight="figures">{money(order.totalMinor)}</Text>
          <Text size={14} tone="muted">
            {formatAge(order.createdAt, zone, now)}
          </Text>
        </View>
      </View>
      {!!order.note && <Notice icon="note-text-outline" message={order.note} />}
      <OrderProgress status={order.status} />
      <View className="border-t border-line pt-3">
        <ButtonRow>
          <Button
            pill
            look="outline"
            label="Details"
            onPress={() => stack.navigate('Order', {id: order.id})}
          />
          {can('orders:work') && <AdvanceOrderButton pill order={order} />}
        </ButtonRow>
      </View>
    </View>
  );
}

export function OrderCard({item}: {item: Order}) {
  return isOrderOpen(item.status) ? (
    <OpenOrderCard order={item} />
  ) : (
    <OrderRowCard item={item} />
  );
}
