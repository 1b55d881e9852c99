import {routes} from '@hallkeep/contract';
import type {CatalogItem} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {SheetButton} from '../common';
import {NumberField} from '../fields';
import {FormSheet} from '../pages';
import {formatStock} from './CatalogItemCard';

function RestockSheet({item, onClose}: {item: CatalogItem; onClose(): void}) {
  const restock = useWrite(routes.restockCatalogItem);
  return (
    <FormSheet
      title="Add stock"
      subtitle={`${item.name} · ${formatStock(item)}`}
      schema={routes.restockCatalogItem.body}
      onSubmit={body => restock({id: item.id, body})}
      done="Stock added"
      onClose={onClose}>
      <NumberField
        autoFocus
        name="quantity"
        label="Quantity received"
        hint="To correct the count instead, edit the item."
      />
    </FormSheet>
  );
}

export function RestockButton({item}: {item: CatalogItem}) {
  return (
    <SheetButton label="Add stock">
      {close => <RestockSheet item={item} onClose={close} />}
    </SheetButton>
  );
}
