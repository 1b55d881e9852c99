import type {FastifyRequest} from 'fastify';
import type {AnyObjectSchema} from 'yup';
import {check, isId} from '@hallkeep/contract';
import type {Route} from '@hallkeep/contract';
import {invalid, invalidField, notFound, tooLarge} from '../AppError';
import type {Actor} from '../scopes';

const MAX_DEPTH = 8;
const MAX_NAME_LENGTH = 200;

export interface Upload {
  name: string;
  bytes: Buffer;
}

export interface Input {
  params: Record<string, string>;
  query: unknown;
  body: unknown;
  file?: Upload;
  parsed?: unknown;
}

export function headerOf(request: FastifyRequest, name: string) {
  const value = request.headers[name]?.toString();
  if (value && value.length > MAX_NAME_LENGTH) {
    throw invalidField(name, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
  }
  return value || null;
}

export const actorOf = (request: FastifyRequest, userId?: string): Actor => ({
  userId: userId ?? null,
  deviceId: headerOf(request, 'x-device-id'),
  ip: request.ip,
});

export function paramsOf(request: FastifyRequest) {
  const params = {...(request.params as Record<string, string>)};
  for (const [name, value] of Object.entries(params)) {
    if (name === 'id' || name.endsWith('Id')) {
      if (!isId(value)) {
        throw notFound('record');
      }
      params[name] = value.toLowerCase();
    }
  }
  return params;
}

// Yup throws on a key such as "constructor" or "toString".
const isPlainData = (value: unknown, depth = 0): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth < MAX_DEPTH &&
    Object.entries(value).every(
      ([key, inner]) => !(key in {}) && isPlainData(inner, depth + 1),
    ));

export function validated(schema: AnyObjectSchema | undefined, sent: unknown) {
  if (!isPlainData(sent)) {
    throw invalid(
      {},
      'This request is nested too deeply or has a reserved key.',
    );
  }
  const {value, fields} = schema ? check(schema, sent) : {};
  if (fields) {
    const [only, ...others] = Object.values(fields);
    throw invalid(fields, others.length === 0 ? only : undefined);
  }
  return value as unknown;
}

async function readMultipart(request: FastifyRequest, maxBytes: number) {
  const limits = {fileSize: maxBytes, files: 1, fields: 20, fieldSize: 65_536};
  const fields = new Map<string, unknown>();
  let file: Upload | undefined;
  try {
    for await (const part of request.parts({limits})) {
      if (part.type === 'file') {
        // React Native percent-encodes a part's name, so the app sends it ahead.
        const name = String(fields.get('fileName') || part.filename || 'file');
        file = {
          name: name.slice(-MAX_NAME_LENGTH),
          bytes: await part.toBuffer(),
        };
      } else {
        fields.set(part.fieldname, part.value);
      }
    }
  } catch (error) {
    const {RequestFileTooLargeError} = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError
      ? tooLarge(`This file is larger than ${maxBytes / 2 ** 20} MB.`)
      : invalidField('file', 'Send one file, as multipart form data.');
  }
  if (!file?.bytes.length) {
    throw invalidField('file', file ? 'This file is empty.' : 'Choose a file.');
  }
  return {body: Object.fromEntries(fields), file};
}

export async function readInput(
  route: Route,
  request: FastifyRequest,
): Promise<Input> {
  const filters = Object.entries(request.query as object).filter(
    ([, value]) => String(value).trim() !== '',
  );
  const {body, file} = route.upload
    ? await readMultipart(request, route.upload.maxBytes)
    : {body: request.body ?? {}, file: undefined};
  return {
    params: paramsOf(request),
    query: validated(route.query, Object.fromEntries(filters)),
    body: validated(route.body, body),
    file,
  };
}
