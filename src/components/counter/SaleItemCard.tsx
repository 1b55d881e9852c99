import {memo} from 'react';
import type {CatalogItem} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {formatStock} from '../catalogue/CatalogItemCard';
import {RowCard} from '../common';
import {QuantityStepper} from './QuantityStepper';
import type {QuantityStepperProps} from './QuantityStepper';
import {useCart} from './useCart';

// Memoized, so that a change to the cart re-renders only its own row.
const SaleItemRow = memo((props: QuantityStepperProps) => {
  const {item, qty, canAdd, setQuantity} = props;
  const {money} = useWorkspace();
  return (
    <RowCard
      title={item.name}
      details={[
        money(item.priceMinor),
        item.stock === 0 ? 'Sold out' : formatStock(item),
      ]}
      trailing={<QuantityStepper {...props} />}
      onPress={canAdd ? () => setQuantity(item, qty + 1) : undefined}
    />
  );
});

export function SaleItemCard({item}: {item: CatalogItem}) {
  return <SaleItemRow {...useCart().getStepperProps(item)} />;
}
