import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  itemTypes,
  routes,
} from '@hallkeep/contract';
import type {CatalogItem, ItemStatus} from '@hallkeep/contract';
import {Card, optionsOf} from '../../components/common';
import type {Option} from '../../components/common';
import {
  ChoiceField,
  MoneyField,
  NumberField,
  TextField,
} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useSave} from '../../store/queries';

const statusOptions: Option<ItemStatus>[] = [
  {value: 'active', label: 'Active', hint: 'On sale.'},
  {
    value: 'draft',
    label: 'Draft',
    hint: 'Hidden from customers and the counter.',
  },
  {value: 'archived', label: 'Archived', hint: 'No longer sold.'},
];

const newItem = {
  type: 'product',
  status: 'active',
  lowStockThreshold: DEFAULT_LOW_STOCK_THRESHOLD,
} as const;

export function CatalogItemFormScreen({
  route,
}: ScreenProps<{item: CatalogItem} | undefined>) {
  const item = route.params?.item;
  const saveItem = useSave(
    routes.createCatalogItem,
    routes.updateCatalogItem,
    item,
  );
  return (
    <FormPage
      title={item ? 'Edit item' : 'New item'}
      schema={routes.createCatalogItem.body}
      initial={item ?? newItem}
      onSubmit={saveItem}
      done="Item saved">
      <Card>
        <TextField name="name" label="Name" autoFocus={!item} />
        <MoneyField name="priceMinor" label="Price" />
        <ChoiceField name="type" label="Type" options={optionsOf(itemTypes)} />
        <ChoiceField name="status" label="Status" options={statusOptions} />
      </Card>
      <Card>
        <NumberField
          name="stock"
          label="In stock"
          hint="Leave empty if you do not count it."
        />
        <NumberField
          name="lowStockThreshold"
          label="Low stock at"
          hint="The dashboard warns at this number or fewer."
        />
      </Card>
    </FormPage>
  );
}
