import fc from 'fast-check';
import {zipSync} from 'fflate';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {
  MAX_IMPORT_ROWS,
  getImportColumns,
  importKindsByModule,
  toMajor,
} from '@hallkeep/contract';
import {planImport} from '../../server/src/imports/worker/planImport';
import {buildCounts, createCsvFile, createXlsxFile} from '../support/imports';
import {holds} from '../support/properties';

const UNIT = {id: 'unit-1', label: 'A-1', areaSqm: null, archived: false};

async function planFile(kind, content, {workspace, ...options} = {}) {
  const file = Array.isArray(content) ? createCsvFile(content) : content;
  return planImport({
    kind,
    file: {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())},
    options,
    workspace: {
      module: 'property',
      currency: 'USD',
      timeZone: 'Asia/Kuala_Lumpur',
      ...workspace,
    },
    today: '2025-05-18',
    existing: {units: [{...UNIT}], people: [], items: [], invoices: []},
  });
}

const planDueDates = (dates, options) =>
  planFile(
    'invoices',
    ['Unit;Amount;Due date', ...dates.map(date => `A-1;5;${date}`)],
    options,
  );

const planPrices = (prices, options) =>
  planFile(
    'catalog-items',
    ['Name;Price', ...prices.map((price, index) => `Item ${index};${price}`)],
    options,
  );

const getDueDates = ({changes}) => changes.invoices.map(({dueDate}) => dueDate);
const getPrices = ({changes}) =>
  changes.items.map(({priceMinor}) => priceMinor);
const getPeople = ({changes}) => [...changes.people];

describe('file formats', () => {
  const TEXT = 'Name\tPhone\r\nRenée Böhm\t0123456789\r\n';
  const EXPECTED_PEOPLE = [{name: 'Renée Böhm', phone: '0123456789'}];

  test.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['decomposed accents', TEXT.normalize('NFD')],
    ['semicolons', TEXT.replaceAll('\t', ';')],
    ['mixed line ends', TEXT.replace('\r\n', '\r')],
    ['a title and empty rows', `Members, May; draft\n\t\n${TEXT}\t\n`],
    ['a separator hint', `sep=|\n${TEXT.replaceAll('\t', '|')}`],
  ])('reads %s', async (_, content) => {
    const plan = await planFile('people', new File([content], 'people.csv'));
    expect(getPeople(plan)).toMatchObject(EXPECTED_PEOPLE);
  });

  test.each([
    ['Windows-1252', () => Buffer.from(TEXT, 'latin1'), /Line 2 .* UTF-8/],
    [
      'an .xls file',
      () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      /old \.xls .* Save As/,
    ],
    [
      'a ZIP that is no workbook',
      () => zipSync({'a.txt': new Uint8Array(1)}),
      /not an Excel workbook/,
    ],
    [
      'an oversized workbook',
      () => zipSync({'a.xml': new Uint8Array(61 * 2 ** 20)}, {level: 0}),
      /more than 60 MB/,
    ],
    [
      'an unclosed quotation mark',
      () => 'Name,Phone\n"Ana,1\nRui,2',
      /Row 2 has a quotation mark/,
    ],
    ['a header without rows', () => 'Name,Phone', /no rows/],
    [
      'too many rows',
      () => `Name\n${'Ana\n'.repeat(MAX_IMPORT_ROWS + 1)}`,
      /more than 50,000 rows/,
    ],
  ])('refuses %s', async (_, createContent, expectedMessage) => {
    const file = new File([createContent()], 'people.csv');
    await expect(planFile('people', file)).rejects.toThrow(expectedMessage);
  });

  test('selects the sheet whose header matches best', async () => {
    const file = createXlsxFile({
      Notes: [['Updated in May']],
      Roll: [
        ['Name', 'Phone'],
        ['Renée Böhm', '0123456789'],
      ],
    });
    const {preview} = await planFile('people', file);
    expect(preview).toMatchObject({
      sheetName: 'Roll',
      sheetNames: ['Notes', 'Roll'],
      counts: {create: 1},
    });
  });

  test('ignores floating-point error in a numeric cell', async () => {
    const file = createXlsxFile({
      Items: [
        ['Name', 'Price'],
        ['Tea', 0.1 + 0.2],
      ],
    });
    expect(getPrices(await planFile('catalog-items', file))).toEqual([30]);
  });
});

describe('columns and rows', () => {
  const kindsWithModules = Object.entries(importKindsByModule).flatMap(
    ([module, kinds]) => kinds.map(kind => [kind, module]),
  );

  test.each(kindsWithModules)(
    'each %s label in %s maps to its own key',
    async (kind, module) => {
      const columns = getImportColumns(kind, module);
      const lines = [columns.map(({label}) => label).join(), '1'];
      const {preview} = await planFile(kind, lines, {workspace: {module}});
      expect(preview.columns).toMatchObject(columns.map(({key}) => ({key})));
    },
  );

  test('"In stock?" is not read as a count', async () => {
    const {preview} = await planFile('catalog-items', [
      'Name,In stock?,Regular price',
      'Tea,1,4',
    ]);
    expect(preview.columns.map(({key}) => key)).toEqual([
      'name',
      null,
      'price',
    ]);
  });

  test('a header may end in a location', async () => {
    const {changes} = await planFile('catalog-items', [
      'Item Name,Price [Quay],Current Quantity Quay',
      'Tea,4,7',
    ]);
    expect(changes.items).toMatchObject([{priceMinor: 400, stock: 7}]);
  });

  test.each([
    ['Name,Surname', 'Ines,Roy'],
    ['Name,Vorname', 'Roy,Ines'],
    ['Name,Surname', 'Ines Roy,Roy'],
  ])('joins the name columns %s of "%s"', async (...lines) => {
    expect(getPeople(await planFile('people', lines))).toMatchObject([
      {name: 'Ines Roy'},
    ]);
  });

  test('converts square feet to square metres', async () => {
    const {changes} = await planFile('units', [
      'Unit,Area (sq. ft.)',
      'B-1,1000',
    ]);
    expect([...changes.units]).toMatchObject([{areaSqm: 92.9}]);
  });

  test('skips a row of totals', async () => {
    const {preview} = await planFile('units', [
      'Unit,Area',
      'B-1,80',
      'Total,80',
    ]);
    expect(preview.counts).toEqual(buildCounts({create: 1, skip: 1}));
  });

  test('imports an item that is named "Total"', async () => {
    const {changes} = await planFile('catalog-items', [
      'Name,Type,Price',
      'Total,Service,80',
    ]);
    expect(changes.items).toMatchObject([{name: 'Total'}]);
  });

  test('rejects a row that an unquoted separator has split', async () => {
    const {problems} = await planFile('catalog-items', [
      'Name,Price',
      'Sofa,1,200.00',
    ]);
    expect(problems).toMatchObject([{row: 2, outcome: 'error'}]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const {problems} = await planFile('catalog-items', [
      'Name,Price',
      '"Two\nlines",1',
      '',
      'Tea,free',
    ]);
    expect(problems).toMatchObject([{row: 4}]);
  });

  test.each([
    ["'=SUM(A1)", '=SUM(A1)'],
    ["'@home", '@home'],
    ["'0123", '0123'],
    ['"=""0123"""', '0123'],
    ["'t Hart", "'t Hart"],
  ])('reads the cell %s as %s', async (cell, name) => {
    expect(getPeople(await planFile('people', ['Name', cell]))).toMatchObject([
      {name},
    ]);
  });

  test('rejects a phone number in scientific notation', async () => {
    const {problems} = await planFile('people', [
      'Name,Phone',
      'Ana,6.01235E+10',
    ]);
    expect(problems[0].message).toContain('has lost digits');
  });
});

describe('dates', () => {
  test.each([
    '2025-03-31',
    '2025/3/31',
    '20250331',
    '31/03/2025',
    '3/31/25',
    '31.03.2025 14:05',
    '31-Mar-25',
    'Monday, March 31st, 2025',
    '31. März 2025',
    '2025年3月31日',
    '2025-03-30T20:00:00Z',
    '45747',
  ])('reads %s', async text => {
    expect(getDueDates(await planDueDates([text]))).toEqual(['2025-03-31']);
  });

  test.each(['30/02/2025', 'March', 'soon', '31/03'])(
    'rejects %s',
    async text => {
      const {problems} = await planDueDates([text]);
      expect(problems[0].message).toBe(
        `Due date “${text}” is not a real date.`,
      );
    },
  );

  test.each([
    ['31/03/2025', '2025-04-05'],
    ['03/31/2025', '2025-05-04'],
  ])(
    '%s determines the order of the other dates',
    async (evidence, expected) => {
      expect(getDueDates(await planDueDates(['05/04/2025', evidence]))[0]).toBe(
        expected,
      );
    },
  );

  test('asks for the order when the file has both', async () => {
    const {preview} = await planDueDates([
      '31/03/2025',
      '03/31/2025',
      '05/04/2025',
    ]);
    expect(preview.blocker).toContain('“05/04/2025” in row 4');
  });

  test.each(['America/Los_Angeles', 'UTC', 'Pacific/Kiritimati'])(
    'an Excel date cell, serial 45292, is 2024-01-01 in %s',
    async timeZone => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => vi.unstubAllEnvs());
      const file = createXlsxFile({
        Roll: [
          ['Name', 'Joined'],
          ['Ana', {dateSerial: 45292}],
        ],
      });
      const plan = await planFile('people', file, {workspace: {timeZone}});
      expect(getPeople(plan)).toMatchObject([{joinedAt: '2024-01-01'}]);
    },
  );

  test.each([
    ['Mar 2025', '2025-03'],
    ['Mar-25', '2025-03'],
    ['3/2025', '2025-03'],
    ['202503', '2025-03'],
    ['2025-03-01', '2025-03'],
    ['2024', '2024'],
    ['', '2025-04'],
  ])('reads the period "%s" as %s', async (text, period) => {
    const {changes} = await planFile('invoices', [
      'Unit,Period,Amount,Due',
      `A-1,${text},5,2025-04-30`,
    ]);
    expect(changes.invoices).toMatchObject([{period}]);
  });
});

describe('amounts', () => {
  test.each([
    '1180',
    '$1,180.00',
    '1.180,00',
    '1 180,00 USD',
    "US$ 1'180",
    '1,180',
    '1.180,-',
    '1.18E+03',
  ])('reads %s', async text => {
    expect(getPrices(await planPrices([text]))).toEqual([118_000]);
  });

  test.each([
    '€180',
    'about 180',
    '180-200',
    '1.2345',
    '(180)',
    '-180',
    '12%',
    '1,2,3',
    '#REF!',
    '1e99',
  ])('rejects %s', async text => {
    const {preview} = await planPrices([text]);
    expect(preview.counts).toEqual(buildCounts({error: 1}));
  });

  test('the full stop of a currency abbreviation is not a decimal point', async () => {
    const plan = await planPrices(['Rs.500'], {workspace: {currency: 'INR'}});
    expect(getPrices(plan)).toEqual([50_000]);
  });

  test('other numbers determine the decimal mark of 4.500', async () => {
    expect(getPrices(await planPrices(['4.500', '3.25']))).toEqual([450, 325]);
  });

  test('asks for the decimal mark in a three-decimal currency', async () => {
    const {preview} = await planPrices(['4.500'], {
      workspace: {currency: 'KWD'},
    });
    expect(preview.ambiguousNumber).toBe('4.500');
  });

  test('any amounts survive formatting in any locale', () =>
    holds(
      fc.asyncProperty(
        fc.array(fc.nat(1e9), {minLength: 1, maxLength: 5}),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
        async (amounts, locale) => {
          const {format} = new Intl.NumberFormat(locale);
          const plan = await planPrices(
            amounts.map(amount => format(toMajor(amount, 'USD'))),
          );
          expect(getPrices(plan)).toEqual(amounts);
        },
      ),
      100,
    ));
});

describe('values that look like something else', () => {
  const getAmounts = records => records.map(({amountMinor}) => amountMinor);
  const planStatement = (...lines) => planFile('bank-statement', lines);

  test.each([
    ['50.00 DR', [5000]],
    ['50.00 CR', []],
  ])('arrears of %s create invoices of %j', async (amount, expected) => {
    const {changes} = await planFile('invoices', [
      'Unit,Balance,Due date',
      `A-1,${amount},2025-03-31`,
    ]);
    expect(getAmounts(changes.invoices)).toEqual(expected);
  });

  test('a surname that occurs inside the given name is kept', async () => {
    const plan = await planFile('people', ['Name,Surname', 'Tanya,Tan']);
    expect(getPeople(plan)).toMatchObject([{name: 'Tanya Tan'}]);
  });

  test.each([[{dateSerial: 45659}], ['02-Jan'], ['Mar-12']])(
    'a unit label that Excel converted to %j is a problem',
    async label => {
      const file = createXlsxFile({Units: [['Unit'], [label]]});
      expect((await planFile('units', file)).problems).toMatchObject([
        {row: 2, outcome: 'error', message: expect.stringContaining('date')},
      ]);
    },
  );

  test.each([
    'Total area,80',
    'Total (1 unit),80',
    'Summe,80',
    'Page 1 of 1,',
    'Printed on 12/05/2025 by Admin,',
  ])('the footer "%s" is not a unit', async footer => {
    const {changes} = await planFile('units', ['Unit,Area', 'B-1,80', footer]);
    expect([...changes.units]).toMatchObject([{label: 'B-1'}]);
  });

  test('a column headed with another currency blocks the import', async () => {
    const {preview} = await planFile('catalog-items', [
      'Name,Price (EUR)',
      'Tea,4.50',
    ]);
    expect(preview.blocker).toContain('Price (EUR)');
  });

  test('an unsigned amount of an unknown direction is a problem', async () => {
    const {problems} = await planStatement(
      'Date,Type,Amount',
      '2025-05-16,Deposit,5',
      '2025-05-16,Service fee,9',
    );
    expect(problems).toMatchObject([{row: 3, outcome: 'error'}]);
  });

  test('among signed amounts, a collected direct debit is a credit', async () => {
    const {changes} = await planStatement(
      'Date,Type,Amount',
      '2025-05-16,Direct debit collection,5',
      '2025-05-16,Service fee,-9',
    );
    expect(getAmounts(changes.credits)).toEqual([500]);
  });

  test('a transfer that the bank did not complete is not a credit', async () => {
    const {changes} = await planStatement(
      'Date,Amount,State',
      '2025-05-16,5,COMPLETED',
      '2025-05-16,9,REVERTED',
    );
    expect(getAmounts(changes.credits)).toEqual([500]);
  });

  test.each(['Opening Balance', 'BALANCE B/F'])(
    '"%s" is not a credit',
    async description => {
      const {changes} = await planStatement(
        'Date,Description,Amount',
        `2025-05-01,${description},900`,
      );
      expect(changes.credits).toEqual([]);
    },
  );
});

test('a unit below a merged block cell is a problem', async () => {
  const {problems} = await planFile('units', ['Block,Unit', 'A,101', ',102']);
  expect(problems).toMatchObject([{row: 3, outcome: 'error'}]);
});
