import type {CatalogItem} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {formatStock} from '../catalogue/CatalogItemCard';
import {RowCard} from '../common';
import {QuantityStepper} from './QuantityStepper';
import {useCart} from './useCart';

export function SaleItemCard({item}: {item: CatalogItem}) {
  const {money} = useWorkspace();
  const {getQuantity, setQuantity, canAddItem} = useCart();
  const addItem = () => setQuantity(item, getQuantity(item) + 1);
  return (
    <RowCard
      title={item.name}
      details={[
        money(item.priceMinor),
        item.stock === 0 ? 'Sold out' : formatStock(item),
      ]}
      trailing={<QuantityStepper item={item} />}
      onPress={canAddItem(item) ? addItem : undefined}
    />
  );
}
