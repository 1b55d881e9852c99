import {PATH_PARAM, errorReply} from '@hallkeep/contract';
import type {Route, RouteTable} from '@hallkeep/contract';
import {toJsonSchema} from '../platform/http/jsonSchema';
import type {JsonSchema} from '../platform/http/jsonSchema';

const TEXT = {type: 'string'};
const FILE = {type: 'string', format: 'binary'};

const schemaOf = (schema: Route['body']): JsonSchema =>
  schema ? toJsonSchema(schema.describe()) : {type: 'object'};

const json = (schema: object) => ({'application/json': {schema}});

function parametersOf({method, path, query}: Route) {
  const {properties = {}, required = []} = schemaOf(query);
  const takesKey = method === 'POST' && path.startsWith('/workspaces/');
  return [
    ...[...path.matchAll(PATH_PARAM)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: TEXT,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(takesKey
      ? [{name: 'Idempotency-Key', in: 'header', schema: TEXT}]
      : []),
  ];
}

function requestBodyOf({body, upload}: Route) {
  const schema = schemaOf(body);
  if (!upload) {
    return body && {required: true, content: json(schema)};
  }
  const form = {
    ...schema,
    properties: {...schema.properties, file: FILE},
    required: [...(schema.required ?? []), 'file'],
  };
  return {required: true, content: {'multipart/form-data': {schema: form}}};
}

function successOf({reply}: Route) {
  if (!reply) {
    return {204: {description: 'Done'}};
  }
  const content =
    typeof reply === 'string' ? {[reply]: {}} : json(schemaOf(reply));
  return {200: {description: 'Done', content}};
}

export function describeApi(routes: RouteTable) {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries(routes)) {
    const operations = (paths[route.path.replace(PATH_PARAM, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      'x-access': route.access,
      security: route.access === 'public' ? [] : [{bearer: []}],
      parameters: parametersOf(route),
      requestBody: requestBodyOf(route),
      responses: {
        ...successOf(route),
        default: {$ref: '#/components/responses/Refusal'},
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Hallkeep', version: '1'},
    paths,
    components: {
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
      responses: {
        Refusal: {description: 'Refused', content: json(schemaOf(errorReply))},
      },
    },
  };
}
