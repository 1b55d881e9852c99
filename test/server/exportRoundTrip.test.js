import {expect, test} from 'vitest';
import {createUnit} from '../support/billing';
import {createShop} from '../support/business';
import {downloadCsv} from '../support/exports';
import {
  commitImport,
  runImport,
  updateImport,
  uploadImport,
} from '../support/imports';
import {startTestServer} from '../support/testServer';

const NAMES = [
  'Łucja Nguyễn 陈',
  '=HYPERLINK("x")',
  "'=quoted",
  'Tan, Mira; "Mimi"',
  '-Dash',
  '007',
];
const PHONES = [
  '+60 12-345 6789',
  '0123456789',
  '601234567890',
  '(03) 555 0100',
  '555-0101',
  null,
];

const server = await startTestServer();

/** A list's records without the fields that differ between workspaces, in a stable order. */
const listPortableRecords = async ({owner}, list, query) =>
  (await owner.list(`/${list}`, query))
    .map(record =>
      JSON.stringify(record, (key, value) =>
        /^(id|version)$|Id$/.test(key) ? undefined : value,
      ),
    )
    .sort();

const exportFile = async ({owner}, list, query) =>
  new File([await downloadCsv(owner, list, query)], `${list}.csv`);

const copyList = async (source, target, list, query) =>
  runImport(target.owner, list, await exportFile(source, list, query));

async function expectSameRecords(source, target, list, query) {
  const expected = await listPortableRecords(source, list, query);
  expect(expected).not.toEqual([]);
  expect(await listPortableRecords(target, list, query)).toEqual(expected);
}

async function createProperty() {
  const office = await server.openOffice('property');
  const {owner} = office;
  const first = await createUnit(owner, {label: '3-12', areaSqm: 82.5});
  const second = await createUnit(owner, {label: '007', areaSqm: 1250});
  await createUnit(owner, {label: 'Kiosk, east'});
  const people = [];
  for (const [index, name] of NAMES.entries()) {
    people.push(
      await owner.post('/people', {
        name,
        phone: PHONES[index],
        email: index < 2 ? 'family@example.com' : null,
        unitId: first.id,
        relation: index % 2 ? 'tenant' : 'owner',
        joinedAt: `2024-03-0${index + 1}`,
      }),
    );
  }
  await owner.post('/residencies', {
    unitId: second.id,
    personId: people[0].id,
    relation: 'tenant',
  });
  return office;
}

test('units import with their residents unchanged', async () => {
  const source = await createProperty();
  const target = await server.openOffice('property');
  await copyList(source, target, 'units');
  await expectSameRecords(source, target, 'units');
  await expectSameRecords(source, target, 'residencies');
});

test('residents import unchanged after their units', async () => {
  const source = await createProperty();
  const target = await server.openOffice('property');
  await copyList(source, target, 'units');
  await copyList(source, target, 'people');
  await expectSameRecords(source, target, 'people');
});

test('archived units import as archived', async () => {
  const source = await server.openOffice('property');
  const {id} = await createUnit(source.owner);
  await source.owner.patch(`/units/${id}`, {version: 1, archived: true});
  const target = await server.openOffice('property');
  await copyList(source, target, 'units', {archived: true});
  await expectSameRecords(source, target, 'units', {archived: true});
});

test('members import with every status unchanged', async () => {
  const source = await server.openOffice('org');
  for (const [index, status] of [
    'active',
    'waiting',
    'suspended',
    'left',
  ].entries()) {
    await source.owner.post('/people', {
      name: NAMES[index],
      phone: PHONES[index],
      status,
      joinedAt: '2024-02-03',
    });
  }
  const target = await server.openOffice('org');
  await copyList(source, target, 'people');
  await expectSameRecords(source, target, 'people');
});

test('customers import with their points and balance unchanged', async () => {
  const source = await createShop(server);
  const {id} = await source.createCustomer({points: 1200});
  await source.issueVoucher(id, await source.createVoucher({pointsPrice: 200}));
  const target = await createShop(server);
  await copyList(source, target, 'people');
  await expectSameRecords(source, target, 'people');
});

test.each(['USD', 'JPY'])(
  'catalogue items in %s import unchanged',
  async currency => {
    const source = await createShop(server, {currency});
    for (const [index, name] of NAMES.entries()) {
      await source.createItem({
        name,
        type: index % 2 ? 'service' : 'product',
        status: index % 3 ? 'active' : 'draft',
        priceMinor: 1250 * (index + 1),
        stock: index % 2 ? null : index * 500,
        lowStockThreshold: index,
      });
    }
    const target = await createShop(server, {currency});
    await copyList(source, target, 'catalog-items');
    await expectSameRecords(source, target, 'catalog-items');
  },
);

test('three-decimal prices import unchanged once the decimal mark is chosen', async () => {
  const source = await createShop(server, {currency: 'KWD'});
  await source.createItem({priceMinor: 1250});
  const target = await createShop(server, {currency: 'KWD'});
  const file = await exportFile(source, 'catalog-items');
  const preview = await uploadImport(target.owner, 'catalog-items', file);
  await updateImport(target.owner, preview, {decimalMark: 'point'});
  await commitImport(target.owner, preview);
  await expectSameRecords(source, target, 'catalog-items');
});
