import {formatNumber, inWords} from '@hallkeep/contract';
import type {CatalogItem, ItemType} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';
import type {IconName, Status} from '../common';

const typeIcons: Record<ItemType, IconName> = {
  product: 'package-variant-closed',
  service: 'room-service',
};

export const formatStock = ({stock}: CatalogItem) =>
  stock === null ? undefined : `${formatNumber(stock)} in stock`;

function getItemPill(item: CatalogItem): Status | undefined {
  if (item.status !== 'active') {
    return {label: inWords(item.status), tone: 'muted'};
  }
  if (item.stock === 0) {
    return {label: 'Sold out', tone: 'red'};
  }
  return item.lowStock ? {label: 'Low stock', tone: 'yellow'} : undefined;
}

export function CatalogItemRow({
  item,
  onPress,
}: {
  item: CatalogItem;
  onPress?(): void;
}) {
  const {money} = useWorkspace();
  return (
    <RowCard
      icon={typeIcons[item.type]}
      title={item.name}
      details={[formatStock(item) ?? inWords(item.type)]}
      figure={money(item.priceMinor)}
      status={getItemPill(item)}
      onPress={onPress}
    />
  );
}

export function CatalogItemCard({item}: {item: CatalogItem}) {
  const stack = useStack();
  return (
    <CatalogItemRow
      item={item}
      onPress={() => stack.navigate('CatalogItem', {id: item.id})}
    />
  );
}
