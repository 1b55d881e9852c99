import {createInvoices} from '../billing/createInvoices';
import {recordStockMovements} from '../catalogue/stock';
import {creditPoints} from '../loyalty/creditPoints';
import {upsertRecords} from '../platform/database/upsertRecords';
import type {Write} from '../platform/scopes';
import {BatchWriter} from './BatchWriter';
import type {ImportChanges} from './types';

const UNIT_COLUMNS = {label: 'text', areaSqm: 'numeric', archived: 'boolean'};

const PERSON_COLUMNS = {
  name: 'text',
  email: 'text',
  phone: 'text',
  status: 'text',
  archived: 'boolean',
  joinedAt: 'date',
  leftAt: 'date',
};

const RESIDENCY_COLUMNS = {
  unitId: 'uuid',
  personId: 'uuid',
  relation: 'text',
  startsOn: 'date',
};

const ITEM_COLUMNS = {
  type: 'text',
  name: 'text',
  priceMinor: 'bigint',
  stock: 'integer',
  lowStockThreshold: 'integer',
  status: 'text',
};

export async function applyChanges(
  tx: Write,
  importId: string,
  changes: ImportChanges,
) {
  const writer = new BatchWriter(tx, importId);
  writer.addRecords(changes.units, batch =>
    upsertRecords(tx, 'units', UNIT_COLUMNS, batch),
  );
  writer.addRecords(changes.people, batch =>
    upsertRecords(tx, 'people', PERSON_COLUMNS, batch),
  );
  writer.addRecords(changes.residencies, batch =>
    upsertRecords(tx, 'residencies', RESIDENCY_COLUMNS, batch),
  );
  writer.addRecords(changes.pointsCredits, batch => creditPoints(tx, batch));
  writer.addRecords(changes.items, batch =>
    upsertRecords(tx, 'catalogItems', ITEM_COLUMNS, batch),
  );
  writer.addRecords(changes.stockChanges, batch =>
    recordStockMovements(tx, batch),
  );
  writer.addRecords(changes.invoices, batch => createInvoices(tx, batch));
  await writer.writeAll();

  if (changes.residencies.length > 0) {
    tx.recheckAccess(changes.residencies.map(({personId}) => personId));
  }
  if (changes.items.length > 0) {
    tx.announce('catalogue', 'everyone');
  }
}
