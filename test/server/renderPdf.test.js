import {expect, test} from 'vitest';
import {currencies, currencySymbol} from '@hallkeep/contract';
import {renderPdf} from '../../server/src/platform/pdf/renderPdf';
import {runPdfTask} from '../../server/src/platform/pdf/runPdfTask';
import {TaskLimitError} from '../../server/src/platform/workers/createTaskRunner';
import {readPdfItems, readPdfText} from '../support/pdfs';

const RIGHT_MARGIN = 1 - 50 / 595.28;
const columns = [{heading: 'Fee'}, {heading: 'Amount', align: 'right'}];

const createTable = rowCount => ({
  type: 'table',
  columns,
  rows: Array.from({length: rowCount}, (_, index) => [
    `Row ${index}`,
    `$${index}.00`,
  ]),
});

const renderBlocks = (...blocks) =>
  renderPdf({title: 'Statement', blocks, footer: 'Maple Court'});

const renderItems = async (...blocks) =>
  readPdfItems((await renderBlocks(...blocks)).bytes);

const findPages = (items, text) =>
  items.filter(item => item.text === text).map(({page}) => page);

test('Latin, Vietnamese and Chinese text is legible', async () => {
  const {bytes} = await renderBlocks({
    type: 'paragraph',
    text: 'Łucja Nguyễn 陈',
  });
  expect(await readPdfText(bytes)).toContain('Łucja Nguyễn 陈');
});

test.each([
  ['Arabic', 'محمد بن عبدالله'],
  ['Bengali', 'রবীন্দ্রনাথ'],
  ['Devanagari', 'लक्ष्मी त्रिपाठी'],
  ['Hebrew', 'דוד כהן'],
  ['Korean', '김민준'],
  ['Tamil', 'கோபால்'],
  ['Thai', 'สมศักดิ์ น้ำใจ'],
])('a name in %s can be printed', async (_, name) => {
  expect(await runPdfTask('canStampSignature', {name})).toBe(true);
});

test('the sign of every currency can be printed', async () => {
  const name = currencies.map(({code}) => currencySymbol(code)).join(' ');
  expect(await runPdfTask('canStampSignature', {name})).toBe(true);
});

test('the parts of a right-to-left line are placed from the right', async () => {
  const items = await renderItems({
    type: 'paragraph',
    text: 'דירה First בניין Second',
  });
  const getX = word => items.find(({text}) => text.includes(word)).x;
  expect(getX('First')).toBeGreaterThan(getX('Second'));
});

test('a word in a script without a font is marked as left out', async () => {
  const {bytes} = await renderBlocks({type: 'paragraph', text: 'Ato አበበ'});
  expect(await readPdfText(bytes)).toContain('Ato […]');
});

test('fonts are embedded as subsets', async () => {
  const {bytes} = await renderBlocks({type: 'paragraph', text: '陈'});
  expect(bytes.length).toBeLessThan(100_000);
});

test('PDF operators and markup in text stay text', async () => {
  const text = ') Tj ET <b>bold</b> \\(';
  const {bytes} = await renderBlocks({type: 'facts', facts: [['Name', text]]});
  expect(await readPdfText(bytes)).toContain(text);
});

test('a word wider than the page wraps without losing characters', async () => {
  const text = 'x'.repeat(500);
  const items = await renderItems({type: 'paragraph', text});
  const lines = items.filter(item => item.text.startsWith('x'));
  expect(lines.map(line => line.text).join('')).toBe(text);
  expect(Math.max(...lines.map(({right}) => right))).toBeLessThanOrEqual(
    RIGHT_MARGIN,
  );
});

test('a long table repeats its header on every page', async () => {
  const items = await renderItems(createTable(80));
  expect(findPages(items, 'Amount')).toEqual([1, 2, 3]);
  expect(findPages(items, 'Row 79')).toEqual([3]);
});

test('the footer is on every page', async () => {
  const items = await renderItems({type: 'pageBreak'});
  expect(findPages(items, 'Maple Court')).toEqual([1, 2]);
});

test('right-aligned amounts end at the margin', async () => {
  const items = await renderItems(createTable(12));
  const amounts = items.filter(({text}) => text.startsWith('$'));
  expect(amounts.map(({right}) => right)).toEqual(
    Array(12).fill(expect.closeTo(RIGHT_MARGIN, 3)),
  );
});

test('a signature box is returned as a field just above its label', async () => {
  const {bytes, fields} = await renderBlocks(createTable(40), {
    type: 'signatures',
    boxes: [{signerIdx: 3, label: 'Chair'}],
  });
  const label = (await readPdfItems(bytes)).find(({text}) => text === 'Chair');
  expect(fields).toMatchObject([
    {signerIdx: 3, page: 2, x: expect.closeTo(label.x)},
  ]);
  expect(label.y - fields[0].y - fields[0].height).toBeCloseTo(0.02);
});

test.each([
  ['time', {timeoutMs: 0, maxMemoryGrowthMb: Infinity}],
  ['memory', {timeoutMs: Infinity, maxMemoryGrowthMb: -Infinity}],
])(
  'a task over its %s limit is terminated, and the next one runs',
  async (_, limits) => {
    const content = {title: 'Long', blocks: [createTable(50_000)]};
    await expect(runPdfTask('renderPdf', content, limits)).rejects.toThrow(
      TaskLimitError,
    );
    expect(await readPdfText((await renderBlocks()).bytes)).toContain(
      'Statement',
    );
  },
);
