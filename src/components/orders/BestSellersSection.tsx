import {View} from 'react-native';
import {formatNumber} from '@hallkeep/contract';
import type {ItemSales} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {Card, ProgressBar, Text, Touchable} from '../common';

/** `items` is sorted by descending `qty`. */
export function BestSellersSection({items = []}: {items?: ItemSales[]}) {
  const stack = useStack();
  const [topSeller] = items;
  if (!topSeller) {
    return null;
  }
  return (
    <Card className="gap-1 p-4">
      <Text role="heading" size={18} weight="bold">
        Best sellers
      </Text>
      {items.map(({itemId, name, qty}) => (
        <Touchable
          key={itemId}
          aria-label={`${name}, ${formatNumber(qty)} sold`}
          onPress={() => stack.navigate('CatalogItem', {id: itemId})}
          className="min-h-11 justify-center gap-1">
          <View className="flex-row gap-3">
            <Text size={14} weight="semibold" className="flex-1">
              {name}
            </Text>
            <Text size={14} tone="muted">
              {formatNumber(qty)} sold
            </Text>
          </View>
          <ProgressBar label={name} fraction={qty / topSeller.qty} />
        </Touchable>
      ))}
    </Card>
  );
}
