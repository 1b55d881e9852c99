import {expect, test} from 'vitest';
import {MAX_INDEXED_IDS} from '../../server/src/platform/database/buildIdFilter';
import {createUnit, insertUnits, runBilling} from '../support/billing';
import {startTestServer} from '../support/testServer';

const BLOCK_UNIT_COUNT = MAX_INDEXED_IDS + 20;

const server = await startTestServer();
const office = await server.openOffice('property');
const {owner} = office;
await insertUnits(office, BLOCK_UNIT_COUNT);
await createUnit(owner, {label: 'Étage 1'});
await runBilling(owner);

test('a term that matches more ids than are probed finds the rows of all of them', async () => {
  const invoices = await owner.list('/invoices', {q: 'b-', limit: 200});
  expect(invoices).toHaveLength(BLOCK_UNIT_COUNT);
});

test('a two-character term ignores case and accents', async () => {
  expect(await owner.list('/units', {q: 'ET'})).toMatchObject([
    {label: 'Étage 1'},
  ]);
});

test('a renamed unit is found by its new label', async () => {
  const {id, version} = await createUnit(owner, {label: 'Annex'});
  await owner.patch(`/units/${id}`, {version, label: 'Lodge'});
  expect(await owner.list('/units', {q: 'lodge'})).toMatchObject([{id}]);
});
