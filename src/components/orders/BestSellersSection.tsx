import {formatNumber} from '@hallkeep/contract';
import type {ItemSales} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {BarRow, Card, Text} from '../common';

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
        <BarRow
          key={itemId}
          label={name}
          figure={`${formatNumber(qty)} sold`}
          fraction={qty / topSeller.qty}
          onPress={() => stack.navigate('CatalogItem', {id: itemId})}
        />
      ))}
    </Card>
  );
}
