import {strToU8, zipSync} from 'fflate';

export const createCsvFile = (lines, name = 'import.csv') =>
  new File([lines.join('\n')], name);

/** `content` is a File or the lines of a CSV file. */
export const uploadImport = (user, kind, content) =>
  user.post(
    '/imports',
    {kind},
    {file: Array.isArray(content) ? createCsvFile(content) : content},
  );

export const updateImport = (user, {id, version}, options) =>
  user.patch(`/imports/${id}`, {version, ...options});

export const commitImport = (user, {id}, body) =>
  user.post(`/imports/${id}/commit`, body);

export const runImport = async (user, kind, content, body) =>
  commitImport(user, await uploadImport(user, kind, content), body);

export const listBankLines = (user, {id}, query) =>
  user.list(`/imports/${id}/bank-lines`, query);

export const buildCounts = counts => ({
  create: 0,
  update: 0,
  skip: 0,
  error: 0,
  ...counts,
});

const RELATIONSHIP_TYPES =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCellXml(value, address) {
  if (typeof value === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  }
  return value.dateSerial
    ? `<c r="${address}" s="1"><v>${value.dateSerial}</v></c>`
    : `<c r="${address}"><v>${value}</v></c>`;
}

function buildSheetXml(rows) {
  const rowsXml = rows.map((values, rowIndex) => {
    const cells = values.map((value, columnIndex) =>
      buildCellXml(
        value,
        String.fromCharCode(65 + columnIndex) + (rowIndex + 1),
      ),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** A cell is a string, a number, or `{dateSerial}` for a number formatted as a date. */
export function createXlsxFile(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const sheets = names.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_TYPES}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIP_TYPES}"><sheets>${sheets.join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${relationships.join('')}<Relationship Id="styles" Type="${RELATIONSHIP_TYPES}/styles" Target="styles.xml"/></Relationships>`,
    ],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ],
    ...names.map((name, index) => [
      `xl/worksheets/sheet${index}.xml`,
      buildSheetXml(rowsBySheetName[name]),
    ]),
  ];
  const entries = parts.map(([path, xml]) => [path, strToU8(xml)]);
  return new File([zipSync(Object.fromEntries(entries))], 'import.xlsx');
}
