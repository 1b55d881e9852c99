// Each function maps a kind of input to its candidate values, for a field's JSON Schema.

const MAX_INT32 = 2 ** 31 - 1;

const valuesByType = {
  string: 'text',
  number: 7,
  boolean: true,
  array: [7],
  object: {key: 7},
};

const impossibleDates = {
  date: ['2025-02-30', '2025-13-01', '0000-00-00', '99999-01-01'],
  'date-time': [
    '2025-02-30T10:00:00Z',
    '2025-05-18T25:61:00Z',
    '2025-05-18T10:00:00+99:00',
  ],
};

const unusualTextByFormat = {
  date: ['1900-01-01', '2999-12-31', '2024-02-29'],
  'date-time': [
    '1900-01-01T00:00:00+14:59',
    '2999-12-31T23:59:59.999999999-14:59',
  ],
  uuid: ['00000000-0000-0000-0000-000000000000'],
  email: ["o'brien+%_@example.com"],
};

export const unusualText = [
  '<script>alert(1)</script>',
  `'"; -- %_\\ $1 {a,b} ([*`,
  '__proto__',
  'constructor',
  '\u202e\u200b\u0301\ufeff\uffff',
  '\u0001\r\n\u007f',
  '\\u0000',
  '0000-00',
  '9999',
];

const isNumeric = ({type}) => type === 'number' || type === 'integer';

/** Three-byte characters that compress poorly, which tests the size of index rows. */
const buildWideText = length =>
  Array.from({length}, (_, index) =>
    String.fromCodePoint(0x4e00 + ((index * 7919) % 20_000)),
  ).join('');

/** Values that the field must refuse. `isText` is for a query string or form field. */
export function getInvalidValues(schema, isText) {
  const ownType = isNumeric(schema) ? 'number' : schema.type;
  const wrongTypes = Object.keys(valuesByType)
    .filter(type => type !== ownType && (!isText || type === 'string'))
    .map(type => valuesByType[type]);
  return {
    'wrong type': wrongTypes,
    NUL: ['a\0b', '\0'],
    'huge number': isNumeric(schema) ? [1e308, -1e308, 2 ** 63] : [],
    'impossible date': impossibleDates[schema.format] ?? [],
    'overlong text': schema.maxLength ? ['x'.repeat(schema.maxLength + 1)] : [],
    'unpaired surrogate': ownType === 'string' && !isText ? ['a\ud800'] : [],
  };
}

/** Values that may pass validation, and so reach the handler and the database. */
export function getBoundaryValues(schema) {
  if (isNumeric(schema)) {
    return {
      minimum: [schema.minimum ?? 0],
      maximum: [schema.maximum ?? MAX_INT32],
    };
  }
  if (schema.enum) {
    return {'enum member': schema.enum};
  }
  if (schema.type !== 'string') {
    const emptyValues = {array: [[]], object: [{}], boolean: [true, false]};
    return {'empty value': [null, ...emptyValues[schema.type]]};
  }
  const longestText = schema.maxLength ? [buildWideText(schema.maxLength)] : [];
  return {
    'unusual text': [
      null,
      ...(unusualTextByFormat[schema.format] ?? [
        ...unusualText,
        ...longestText,
      ]),
    ],
  };
}
