import {describe, expect, test} from 'vitest';
import {MAX_IMPORT_BYTES} from '@hallkeep/contract';
import {
  createInvoiceFixture,
  createUnit,
  createUnits,
} from '../support/billing';
import {
  buildCounts,
  commitImport,
  createXlsxFile,
  runImport,
  updateImport,
  uploadImport,
} from '../support/imports';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

const createOwner = async module => (await server.openOffice(module)).owner;

const PEOPLE = ['Name,E-mail', 'Ines Roy,ines@example.com', 'Tom Roy,'];
const PEOPLE_WITH_ERROR = [...PEOPLE, 'Uma Lee,not an address'];
const UNITS = [
  'Unit,Area,Owner,Tenant,Tenant e-mail',
  'B-1,82.5,Ines Roy,Tom Roy,tom@example.com',
  'B-2,90,,,',
];
const INVOICE_HEADER = 'Unit,Period,Fee type,Amount,Due date';
const INVOICES = [
  INVOICE_HEADER,
  'A-1,2025-02,Water,12.50,2025-02-28',
  ' a-1 ,2025-03,water,20,2025-03-31',
];
const ITEMS = ['Name,Price,Stock', 'Tea,4.00,7', 'Tea,6.00,'];

describe('the import flow', () => {
  test('a preview creates no record', async () => {
    const owner = await createOwner('org');
    const preview = await uploadImport(owner, 'people', PEOPLE);
    expect(preview.counts).toEqual(buildCounts({create: 2}));
    expect(await owner.list('/people')).toEqual([]);
  });

  test('imports a workbook', async () => {
    const owner = await createOwner('org');
    await runImport(
      owner,
      'people',
      createXlsxFile({
        Roll: [
          ['Vorname', 'Nachname'],
          ['Ines', 'Roy'],
        ],
      }),
    );
    expect(await owner.list('/people')).toMatchObject([{name: 'Ines Roy'}]);
  });

  test('a row with a problem blocks the commit', async () => {
    const owner = await createOwner('org');
    const preview = await uploadImport(owner, 'people', PEOPLE_WITH_ERROR);
    expect(
      await server.refusal(() => commitImport(owner, preview)),
    ).toMatchObject({
      status: 409,
      fields: {skipErrors: expect.stringContaining('1 row has a problem')},
    });
  });

  test('skipErrors leaves out the rows with problems', async () => {
    const owner = await createOwner('org');
    const result = await runImport(owner, 'people', PEOPLE_WITH_ERROR, {
      skipErrors: true,
    });
    expect(result.problems).toMatchObject([{row: 4, outcome: 'error'}]);
    expect(await owner.list('/people')).toHaveLength(2);
  });

  test('problems are paged', async () => {
    const owner = await createOwner('business');
    const rows = Array.from({length: 60}, (_, index) => `Item ${index},free`);
    const {id} = await uploadImport(owner, 'catalog-items', [
      'Name,Price',
      ...rows,
    ]);
    const {nextCursor} = await owner.get(`/imports/${id}/problems`);
    const secondPage = await owner.list(`/imports/${id}/problems`, {
      cursor: nextCursor,
    });
    expect(secondPage.map(({row}) => row)).toEqual([
      52, 53, 54, 55, 56, 57, 58, 59, 60, 61,
    ]);
  });

  test('columnKeys maps headers that are not recognised', async () => {
    const owner = await createOwner('org');
    const preview = await uploadImport(owner, 'people', [
      'Nimi,Puhelin',
      'Aino,0401234567',
    ]);
    await commitImport(
      owner,
      await updateImport(owner, preview, {columnKeys: ['name', 'phone']}),
    );
    expect(await owner.list('/people')).toMatchObject([
      {name: 'Aino', phone: '0401234567'},
    ]);
  });

  test.each([[['name', 'name']], [['name', 'price']]])(
    'refuses the columnKeys %j',
    async columnKeys => {
      const owner = await createOwner('org');
      const preview = await uploadImport(owner, 'people', PEOPLE);
      expect(
        await server.refusal(() => updateImport(owner, preview, {columnKeys})),
      ).toMatchObject({status: 400});
    },
  );

  const AMBIGUOUS_DATES = ['Name,Joined', 'Ines Roy,03/04/2024'];

  test('an ambiguous date blocks the commit even with skipErrors', async () => {
    const owner = await createOwner('org');
    const preview = await uploadImport(owner, 'people', AMBIGUOUS_DATES);
    const {message} = await server.refusal(() =>
      commitImport(owner, preview, {skipErrors: true}),
    );
    expect(message).toContain('“03/04/2024” in row 2');
  });

  test('dateOrder resolves an ambiguous date', async () => {
    const owner = await createOwner('org');
    const preview = await uploadImport(owner, 'people', AMBIGUOUS_DATES);
    await commitImport(
      owner,
      await updateImport(owner, preview, {dateOrder: 'monthFirst'}),
    );
    expect(await owner.list('/people')).toMatchObject([
      {joinedAt: '2024-03-04'},
    ]);
  });

  test.each([
    ['units', 'property', UNITS],
    ['people', 'property', PEOPLE],
    ['invoices', 'property', INVOICES],
    ['catalog-items', 'business', ITEMS],
  ])(
    'the same %s file twice creates nothing twice',
    async (kind, module, lines) => {
      const owner = await createOwner(module);
      if (module === 'property') {
        await createUnit(owner, {label: 'A-1'});
      }
      expect((await runImport(owner, kind, lines)).counts).toEqual(
        buildCounts({create: 2}),
      );
      expect((await runImport(owner, kind, lines)).counts).toEqual(
        buildCounts({skip: 2}),
      );
    },
  );

  test('concurrent commits of two uploads create each record once', async () => {
    const owner = await createOwner('org');
    const previews = [
      await uploadImport(owner, 'people', PEOPLE),
      await uploadImport(owner, 'people', PEOPLE),
    ];
    await race(4, index => commitImport(owner, previews[index % 2]));
    expect(await owner.list('/people')).toHaveLength(2);
  });

  test('importing queues no mail', async () => {
    const {owner, id} = await server.openOffice('property');
    await runImport(owner, 'units', UNITS);
    expect(
      await server.sql('select from mails where workspace_id = $1', id),
    ).toEqual([]);
  });

  test.each([
    ['committing', commitImport],
    ['discarding', (owner, {id}) => owner.delete(`/imports/${id}`)],
  ])('%s deletes the uploaded file', async (_, finishImport) => {
    const {owner, id} = await server.openOffice('org');
    await finishImport(owner, await uploadImport(owner, 'people', PEOPLE));
    expect(
      await server.sql('select from files where workspace_id = $1', id),
    ).toEqual([]);
  });

  test.each([
    ['a kind that the module lacks', 'units', UNITS, 400],
    ['an .xls file', 'people', new File(['<html>'], 'roll.xls'), 400],
    ['too many rows', 'people', ['Name', 'Ana\n'.repeat(60_000)], 413],
    ['too many bytes', 'people', ['a'.repeat(MAX_IMPORT_BYTES + 1)], 413],
  ])('refuses %s', async (_, kind, content, status) => {
    const owner = await createOwner('org');
    expect(
      await server.refusal(() => uploadImport(owner, kind, content)),
    ).toMatchObject({status});
  });
});

describe('people', () => {
  test('five rows, one repeated, create four and name the skipped row', async () => {
    const owner = await createOwner('org');
    const result = await runImport(owner, 'people', [
      'Name',
      'Ana',
      'Ben',
      'Ana',
      'Cem',
      'Dee',
    ]);
    expect(result.problems).toMatchObject([
      {row: 4, outcome: 'skip', message: 'Repeats row 2.'},
    ]);
    expect(await owner.list('/people')).toHaveLength(4);
  });

  test('two names sharing one e-mail address are two people', async () => {
    const owner = await createOwner('org');
    await runImport(owner, 'people', [
      'Name,Email',
      'Ines,home@example.com',
      'Tom,home@example.com',
    ]);
    expect(await owner.list('/people')).toHaveLength(2);
  });

  test('namesakes with different member numbers are two people', async () => {
    const owner = await createOwner('org');
    await runImport(owner, 'people', ['No,Name', '1,Wei Chen', '2,Wei Chen']);
    expect(await owner.list('/people')).toHaveLength(2);
  });

  test('a row updates a known person, and its empty cells erase nothing', async () => {
    const owner = await createOwner('org');
    await owner.post('/people', {name: 'Ines Roy', email: 'ines@example.com'});
    await runImport(owner, 'people', [
      'Name,Email,Phone',
      'INES ROY,,0123456789',
    ]);
    expect(await owner.list('/people')).toMatchObject([
      {
        name: 'Ines Roy',
        email: 'ines@example.com',
        phone: '0123456789',
        version: 2,
      },
    ]);
  });

  test('a lapsed member is imported as suspended', async () => {
    const owner = await createOwner('org');
    await runImport(owner, 'people', [
      'Name,Membership status',
      'Ines Roy,Lapsed',
    ]);
    expect(await owner.list('/people')).toMatchObject([{status: 'suspended'}]);
  });

  test('the status of a person with an account is not changed', async () => {
    const {owner, hire} = await server.openOffice('org');
    await hire('committee', {name: 'Ines Roy'});
    await runImport(owner, 'people', ['Name,Status', 'Ines Roy,Left']);
    expect(await owner.list('/people')).toMatchObject([{status: 'active'}]);
  });

  test('opening points and balance are credited once', async () => {
    const owner = await createOwner('business');
    const lines = ['Name,Points,Points balance', 'Ines Roy,"1,200",450'];
    await runImport(owner, 'people', lines);
    await runImport(owner, 'people', lines);
    expect(await owner.list('/people')).toMatchObject([
      {points: 1200, pointsBalance: 450},
    ]);
  });

  test('links a resident to each unit in the cell', async () => {
    const owner = await createOwner('property');
    await createUnits(owner, ['A-1', 'A-2']);
    await runImport(owner, 'people', ['Name,Unit', 'Ines Roy,"A-1, a-2"']);
    expect(await owner.list('/people')).toMatchObject([
      {unitLabels: 'A-1, A-2'},
    ]);
  });
});

describe('units', () => {
  test('links the owner and the tenant of a row', async () => {
    const owner = await createOwner('property');
    await runImport(owner, 'units', UNITS);
    expect(await owner.list('/residencies')).toMatchObject([
      {unitLabel: 'B-1', personName: 'Ines Roy', relation: 'owner'},
      {unitLabel: 'B-1', personName: 'Tom Roy', relation: 'tenant'},
    ]);
  });

  test('a unit with a row for each resident is counted once', async () => {
    const owner = await createOwner('property');
    const result = await runImport(owner, 'units', [
      'Unit,Resident,Relation',
      'B-1,Ines Roy,Owner',
      'B-1,Tom Roy,Tenant',
    ]);
    expect(result).toMatchObject({
      counts: buildCounts({create: 1}),
      totals: {residentCount: 2},
    });
  });

  test.each([
    ['with the same phone are one person', '0123456789', 1],
    ['without contact details are two people', '', 2],
  ])('namesakes in two units %s', async (_, phone, expectedCount) => {
    const owner = await createOwner('property');
    await runImport(owner, 'units', [
      'Unit,Owner,Phone',
      `B-1,Wei Chen,${phone}`,
      `B-2,Wei Chen,${phone}`,
    ]);
    expect(await owner.list('/people')).toHaveLength(expectedCount);
  });

  test('the block is part of the label', async () => {
    const owner = await createOwner('property');
    await runImport(owner, 'units', ['Block,Flat', 'A,101', 'B,101']);
    expect(await owner.list('/units')).toMatchObject([
      {label: 'A-101'},
      {label: 'B-101'},
    ]);
  });
});

describe('catalogue items', () => {
  test('a variant inherits the name and status of its product', async () => {
    const owner = await createOwner('business');
    await runImport(owner, 'catalog-items', [
      'Handle,Title,Published,Option1 Value,Variant Price',
      'tea,Tea,FALSE,Small,3',
      'tea,,,Large,4',
      'tea,,,,',
    ]);
    expect(await owner.list('/catalog-items')).toMatchObject([
      {name: 'Tea Large', status: 'draft', priceMinor: 400},
      {name: 'Tea Small', status: 'draft', priceMinor: 300},
    ]);
  });

  test('a new stock count is recorded as a movement', async () => {
    const owner = await createOwner('business');
    await runImport(owner, 'catalog-items', ['Name,Price,Stock', 'Tea,4,7']);
    await runImport(owner, 'catalog-items', ['Name,Price,Stock', 'Tea,4,5']);
    const [{id}] = await owner.list('/catalog-items');
    expect(
      await owner.list(`/catalog-items/${id}/stock-movements`),
    ).toMatchObject([{quantity: -2}, {quantity: 7}]);
  });
});

describe('invoices', () => {
  test('arrears age from their original due dates', async () => {
    const {owner} = await createInvoiceFixture(server);
    await runImport(owner, 'invoices', INVOICES);
    expect(await owner.list('/defaulters')).toMatchObject([
      {amountMinor: 1250, feeType: 'Water', daysOverdue: 79},
      {amountMinor: 2000, feeType: 'Water', daysOverdue: 48},
    ]);
  });

  test('imported residents are reminded of imported arrears', async () => {
    const owner = await createOwner('property');
    await runImport(owner, 'units', UNITS);
    await runImport(owner, 'invoices', [
      'Unit,Amount,Due',
      'B-1,50,2025-01-31',
    ]);
    const [{id}] = await owner.list('/invoices');
    const {recipients} = await owner.post(`/invoices/${id}/reminders`);
    expect(recipients).toEqual(['tom@example.com']);
  });

  test('only the unpaid part is imported', async () => {
    const {owner} = await createInvoiceFixture(server);
    const preview = await uploadImport(owner, 'invoices', [
      'Unit,Amount,Paid,Due',
      'A-1,50,20,2025-01-31',
      'A-1,50,50,2025-02-28',
    ]);
    expect(preview.totals.amountMinor).toBe(3000);
  });

  test('bills a member by name', async () => {
    const owner = await createOwner('org');
    await runImport(owner, 'people', PEOPLE);
    await runImport(owner, 'invoices', [
      'Member,Owed,Due',
      'tom roy,40,2025-01-31',
    ]);
    expect(await owner.list('/invoices')).toMatchObject([
      {debtorName: 'Tom Roy', amountMinor: 4000},
    ]);
  });

  test.each([
    ['an unknown unit', 'Z-9,2025-05,Water,5,2025-05-31', 'no unit “Z-9”'],
    [
      'a period billed at another amount',
      'A-1,2025-05,maintenance,90,2025-05-31',
      'already bills A-1 $100.00',
    ],
  ])('%s is a problem', async (_, line, cause) => {
    const {owner} = await createInvoiceFixture(server);
    const {problems} = await uploadImport(owner, 'invoices', [
      INVOICE_HEADER,
      line,
    ]);
    expect(problems).toMatchObject([
      {row: 2, outcome: 'error', message: expect.stringContaining(cause)},
    ]);
  });
});
