import {v7 as generateId} from 'uuid';
import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  catalogItemFields,
  formatNumber,
  inWords,
} from '@hallkeep/contract';
import type {ItemStatus, ItemType} from '@hallkeep/contract';
import type {ItemValues} from '../types';
import type {ImportRow} from './ImportRow';
import {MultiMap} from './MultiMap';
import {assignDefined, planRows, skipRow} from './rowResults';
import type {Planner} from './rowResults';
import {joinParts, toComparisonKey} from './text';

const OPTION_KEYS = ['option1', 'option2', 'option3'] as const;
const ITEM_KEYS = ['name', 'price', 'stock', ...OPTION_KEYS] as const;
const STOCK_UNITS = ['pc', 'pcs', 'units'];

const STATUS_WORDS: Record<ItemStatus, string[]> = {
  active: ['active', 'published', 'publish', 'available', 'enabled'],
  draft: ['draft', 'inactive', 'unlisted', 'hidden', 'private', 'disabled'],
  archived: ['archived', 'discontinued'],
};

function readStatus(row: ImportRow): ItemStatus | undefined {
  if (row.getFlag('archived')) {
    return 'archived';
  }
  const status = row.getChoice('status', STATUS_WORDS);
  // WooCommerce writes -1 for a draft.
  const isPublished =
    row.getText('published') === '-1' ? false : row.getFlag('published');
  if (status || isPublished === undefined) {
    return status;
  }
  return isPublished ? 'active' : 'draft';
}

/** Shops also use this column for categories, which are all products. */
function readType(row: ImportRow): ItemType | undefined {
  const text = row.getText('type');
  if (!text) {
    return undefined;
  }
  return /^services?$/.test(toComparisonKey(text)) ? 'service' : 'product';
}

function readName(row: ImportRow, productRow: ImportRow, hasVariants: boolean) {
  // Shopify and Square give a placeholder name to a product's only variant.
  const options = OPTION_KEYS.map(key => row.getText(key) ?? '').filter(
    option => {
      const key = toComparisonKey(option);
      return key !== 'default title' && (hasVariants || key !== 'regular');
    },
  );
  const productName = productRow.getText('name') ?? row.rejectMissing('name');
  return row.validate(
    'name',
    catalogItemFields.name,
    joinParts([productName, ...options], ' '),
  );
}

const readQuantity = (row: ImportRow, key: 'stock' | 'lowStockThreshold') =>
  row.validate(key, catalogItemFields[key], row.getNumber(key, STOCK_UNITS));

const readValues = (row: ImportRow, productRow: ImportRow) => ({
  type: readType(row) ?? readType(productRow),
  status: readStatus(row) ?? readStatus(productRow),
  priceMinor:
    row.validate(
      'price',
      catalogItemFields.priceMinor,
      row.getMoney('price'),
    ) ?? row.rejectMissing('price'),
  stock:
    row.getFlag('trackStock') === false ? null : readQuantity(row, 'stock'),
  lowStockThreshold: readQuantity(row, 'lowStockThreshold'),
});

const buildItem = (name: string): ItemValues => ({
  id: generateId(),
  name,
  type: 'product',
  status: 'active',
  priceMinor: 0,
  stock: null,
  lowStockThreshold: DEFAULT_LOW_STOCK_THRESHOLD,
});

const describeItem = ({name, type, status, stock, priceMinor}: ItemValues) => ({
  title: name,
  detail: joinParts([
    inWords(type),
    inWords(status),
    stock !== null && `${formatNumber(stock)} in stock`,
  ]),
  amountMinor: priceMinor,
});

const getProductKey = (row: ImportRow) =>
  toComparisonKey(String(row.getCell('handle') ?? row.getCell('name') ?? ''));

export const planCatalogItems: Planner = (rows, {existing, changes}) => {
  const unmatchedItems = MultiMap.groupBy(existing.items, ({name}) =>
    toComparisonKey(name),
  );
  const rowsByProduct = MultiMap.groupBy(rows, getProductKey);

  return planRows(rows, row => {
    if (ITEM_KEYS.every(key => row.getCell(key) === undefined)) {
      return skipRow('There is no item in this row.');
    }
    // A variant without a name inherits from the first row with its handle.
    const productRows = rowsByProduct.get(getProductKey(row));
    const [firstRow = row] = productRows;
    const productRow = row.getText('name') ? row : firstRow;
    const name = readName(row, productRow, productRows.size > 1);
    const values = readValues(row, productRow);

    const nameKey = toComparisonKey(name);
    const knownItem =
      unmatchedItems.takeFirst(
        nameKey,
        ({priceMinor}) => priceMinor === values.priceMinor,
      ) ?? unmatchedItems.takeFirst(nameKey);
    const item = knownItem ?? buildItem(name);
    const previousStock = item.stock ?? 0;
    const isChanged = assignDefined(item, values);
    if (knownItem && !isChanged) {
      return skipRow(`${name} is already here.`);
    }
    changes.items.push(item);
    changes.stockChanges.push({
      itemId: item.id,
      quantity: (item.stock ?? 0) - previousStock,
    });
    return {
      outcome: knownItem ? 'update' : 'create',
      describe: () => describeItem(item),
    };
  });
};
