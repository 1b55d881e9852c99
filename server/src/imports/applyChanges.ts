import {cancelFutureRegistrations} from '../activities/cancelFutureRegistrations';
import {createInvoices} from '../billing/createInvoices';
import {recordStockMovements} from '../catalogue/stock';
import {creditPoints} from '../loyalty/creditPoints';
import {upsertRecords} from '../platform/database/upsertRecords';
import type {Write} from '../platform/scopes';
import {parseBatch} from './batches';
import type {JsonBatch} from './batches';
import {runWithProgress} from './runWithProgress';
import type {BatchedPlan} from './types';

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

const buildSteps = <Item>(
  batches: JsonBatch<Item>[],
  writeItems: (items: Item[]) => Promise<unknown>,
) => batches.map(batch => () => writeItems(parseBatch(batch)));

export const applyChanges = (
  tx: Write,
  importId: string,
  changes: BatchedPlan['changes'],
) =>
  runWithProgress(tx, importId, [
    ...buildSteps(changes.units, units =>
      upsertRecords(tx, 'units', UNIT_COLUMNS, units),
    ),
    ...buildSteps(changes.people, async people => {
      await upsertRecords(tx, 'people', PERSON_COLUMNS, people);
      const inactiveIds = people
        .filter(({status}) => status !== 'active')
        .map(({id}) => id);
      await cancelFutureRegistrations(tx, inactiveIds);
    }),
    ...buildSteps(changes.residencies, residencies => {
      tx.recheckAccess(residencies.map(({personId}) => personId));
      return upsertRecords(tx, 'residencies', RESIDENCY_COLUMNS, residencies);
    }),
    ...buildSteps(changes.pointsCredits, credits => creditPoints(tx, credits)),
    ...buildSteps(changes.items, items => {
      tx.announce('catalogue', 'everyone');
      return upsertRecords(tx, 'catalogItems', ITEM_COLUMNS, items);
    }),
    ...buildSteps(changes.stockChanges, stockChanges =>
      recordStockMovements(tx, stockChanges),
    ),
    ...buildSteps(changes.invoices, invoices => createInvoices(tx, invoices)),
  ]);
