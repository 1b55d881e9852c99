import {routes} from '@hallkeep/contract';
import type {CatalogItem} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {SheetButton} from '../common';
import {NumberField} from '../fields';
import {FormSheet} from '../pages';
import {formatStock} from './CatalogItemCard';

export function RestockButton({item}: {item: CatalogItem}) {
  const restock = useWrite(routes.restockCatalogItem);
  return (
    <SheetButton label="Add stock">
      {close => (
        <FormSheet
          title="Add stock"
          subtitle={`${item.name} · ${formatStock(item)}`}
          schema={routes.restockCatalogItem.body}
          onSubmit={body => restock({id: item.id, body})}
          done="Stock added"
          onClose={close}>
          <NumberField
            autoFocus
            name="quantity"
            label="Quantity received"
            hint="To correct the count instead, edit the item."
          />
        </FormSheet>
      )}
    </SheetButton>
  );
}
