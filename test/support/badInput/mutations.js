import {PATH_PARAM} from '@hallkeep/contract';
import {toJsonSchema} from '../../../server/src/platform/http/jsonSchema';
import {getBoundaryValues, getInvalidValues, unusualText} from './values';

/*
 * A mutation is `{label, apply(request)}`, and changes one part of a sample.
 * A group holds the mutations of one kind for one part.
 */

const MAX_SORT_KEY_LENGTH = 4;
const OVERSIZED_JSON = JSON.stringify({text: 'x'.repeat(2 ** 20)});
const DEEPLY_NESTED_JSON = `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`;

const encodeCursor = key =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

/** A copy of `target` with `value` at `path`. */
function setPath(target, [key, ...rest], value) {
  const copy = typeof key === 'number' ? [...(target ?? [])] : {...target};
  copy[key] = rest.length > 0 ? setPath(copy[key], rest, value) : value;
  return copy;
}

const buildGroups = (path, valuesByKind) =>
  Object.entries(valuesByKind).map(([kind, values]) =>
    values.map(value => ({
      label: `${path.join('.')}: ${kind} ${JSON.stringify(value).slice(0, 40)}`,
      apply: request => setPath(request, path, value),
    })),
  );

const buildRawBodyGroup = (label, body, contentType = 'application/json') => [
  {
    label,
    apply: request => ({
      ...request,
      body,
      file: undefined,
      headers: {'content-type': contentType},
    }),
  },
];

const buildFileGroup = (label, replaceFile) => [
  {label, apply: request => ({...request, file: replaceFile(request.file)})},
];

function listNestedFields({properties = {}, items}, parentPath) {
  const children = items ? [[0, items]] : Object.entries(properties);
  return children.flatMap(([key, schema]) => {
    const path = [...parentPath, key];
    const [type] = [schema.type].flat();
    return [
      {path, schema: {...schema, type}},
      ...listNestedFields(schema, path),
    ];
  });
}

const buildFieldGroups = (route, getValues) =>
  ['query', 'body']
    .filter(part => route[part])
    .flatMap(part =>
      listNestedFields(toJsonSchema(route[part].describe()), [part]),
    )
    .flatMap(({path, schema}) => {
      const isText = path[0] === 'query' || Boolean(route.upload);
      return buildGroups(path, getValues(schema, isText));
    });

const listParams = ({path}) =>
  [...path.matchAll(PATH_PARAM)].map(([, name]) => name);

const isIdParam = name => name === 'id' || name.endsWith('Id');

/** Groups of mutations that `route` must refuse. */
export function getInvalidMutations(route) {
  const groups = buildFieldGroups(route, getInvalidValues);
  groups.push(
    ...buildGroups(['headers', 'x-device-id'], {
      'overlong text': ['x'.repeat(1000)],
    }),
  );
  for (const name of listParams(route).filter(isIdParam)) {
    groups.push(
      ...buildGroups([name], {'malformed id': ['1', '\0', 'x'.repeat(500)]}),
    );
  }
  if (route.query?.fields.cursor) {
    const cursors = ['nonsense', ...[{}, [], [[1], [2]]].map(encodeCursor)];
    groups.push(
      ...buildGroups(['query', 'cursor'], {'broken cursor': cursors}),
    );
  }
  if (route.method !== 'GET') {
    groups.push(
      buildRawBodyGroup('truncated JSON', '{"name":'),
      buildRawBodyGroup('deep nesting', DEEPLY_NESTED_JSON),
      buildRawBodyGroup('oversized body', OVERSIZED_JSON),
    );
  }
  if (route.body) {
    groups.push(
      buildRawBodyGroup('array as body', '[7]'),
      buildRawBodyGroup('reserved key', '{"__proto__":{"role":"owner"}}'),
      buildRawBodyGroup('XML body', '<a/>', 'application/xml'),
    );
  }
  if (route.upload) {
    groups.push(
      buildRawBodyGroup(
        'truncated form',
        '--a\r\n',
        'multipart/form-data; boundary=a',
      ),
      buildFileGroup('empty file', ({name}) => new File([], name)),
      buildFileGroup(
        'oversized file',
        ({name}) => new File([Buffer.alloc(route.upload.maxBytes + 1)], name),
      ),
    );
  }
  return groups;
}

/** Groups of mutations that `route` may accept or refuse. */
export function getBoundaryMutations(route) {
  const groups = buildFieldGroups(route, getBoundaryValues);
  for (const name of listParams(route).filter(param => !isIdParam(param))) {
    groups.push(
      ...buildGroups([name], {NUL: ['\0'], 'unusual text': unusualText}),
    );
  }
  if (route.query?.fields.cursor) {
    for (let length = 1; length <= MAX_SORT_KEY_LENGTH; length++) {
      const cursors = ['text', '\0', 1e308, true].map(value =>
        encodeCursor(Array(length).fill(value)),
      );
      groups.push(
        ...buildGroups(['query', 'cursor'], {'forged cursor': cursors}),
      );
    }
  }
  if (route.upload) {
    groups.push(
      buildFileGroup(
        'truncated file',
        file => new File([file.slice(0, 20)], file.name),
      ),
      buildFileGroup(
        'NUL in the file',
        file => new File([file, '\0'], file.name),
      ),
      buildFileGroup(
        'NUL in the file name',
        file => new File([file], `\0${file.name}`),
      ),
      ...buildGroups(['body', 'fileName'], {
        NUL: ['a\0.pdf'],
        'unusual text': unusualText,
      }),
    );
  }
  return groups;
}
