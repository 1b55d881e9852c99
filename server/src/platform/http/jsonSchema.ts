import type {
  SchemaDescription,
  SchemaFieldDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';

export interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  [keyword: string]: unknown;
}

const BOUND_KEYWORDS: Record<string, Record<string, string>> = {
  string: {min: 'minLength', max: 'maxLength'},
  number: {min: 'minimum', max: 'maximum', more: 'exclusiveMinimum'},
  array: {min: 'minItems', max: 'maxItems'},
};

function boundsOf({type, tests}: SchemaDescription) {
  const params = tests.flatMap(test => Object.entries(test.params ?? {}));
  return params.flatMap(([name, value]) => {
    const keyword = BOUND_KEYWORDS[type]?.[name];
    return keyword ? [[keyword, value] as const] : [];
  });
}

function partsOf(described: SchemaDescription): JsonSchema {
  if (described.type === 'object') {
    const fields = Object.entries(
      (described as SchemaObjectDescription).fields,
    );
    return {
      properties: Object.fromEntries(
        fields.map(([name, field]) => [name, toJsonSchema(field)]),
      ),
      required: fields
        .filter(([, field]) => !(field as SchemaDescription).optional)
        .map(([name]) => name),
    };
  }
  if (described.type === 'array') {
    const {innerType} = described as SchemaInnerTypeDescription;
    return {items: toJsonSchema(innerType as SchemaFieldDescription)};
  }
  const {oneOf, nullable} = described;
  return oneOf.length > 0 ? {enum: nullable ? [...oneOf, null] : oneOf} : {};
}

/** JSON Schema for what Yup's `describe()` gives. `meta` overrides keywords. */
export function toJsonSchema(field: SchemaFieldDescription): JsonSchema {
  const described = field as SchemaDescription;
  if (described.type === 'mixed') {
    return {};
  }
  const {type = described.type, ...meta}: JsonSchema = {...described.meta};
  return {
    type: described.nullable ? [type, 'null'] : type,
    ...Object.fromEntries(boundsOf(described)),
    ...partsOf(described),
    ...meta,
  };
}
