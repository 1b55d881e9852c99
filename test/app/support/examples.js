const texts = {
  uuid: '0197a000-0000-7000-8000-000000000001',
  date: '2025-05-18',
  'date-time': '2025-05-18T02:00:00.000Z',
};

function exampleOf({type, meta, oneOf, fields, innerType}) {
  switch (type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(fields).map(([name, field]) => [name, exampleOf(field)]),
      );
    case 'array':
      return [exampleOf(innerType)];
    case 'string':
      return (
        oneOf[0] ?? meta?.examples?.[0] ?? texts[meta?.format] ?? 'Example'
      );
    default:
      return {number: 1, boolean: false, mixed: {}}[type];
  }
}

/** A record of a schema's shape, with whatever fields the test cares about. */
export const example = (schema, fields) => ({
  ...exampleOf(schema.describe()),
  ...fields,
});
