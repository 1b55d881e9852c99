import {existsSync} from 'node:fs';
import {number, object, string} from 'yup';
import type {AnyObjectSchema, InferType} from 'yup';
import {check} from '@hallkeep/contract';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const required = string().required('is not set');

const address = (rule: string, allows: (url: URL) => boolean) =>
  required.test(
    'address',
    rule,
    value => !value || (URL.canParse(value) && allows(new URL(value))),
  );

const count = (fallback: number, max = 1e9) => {
  const rule = `must be a whole number from 1 to ${max}`;
  return number()
    .typeError(rule)
    .integer(rule)
    .min(1, rule)
    .max(max, rule)
    .default(fallback);
};

const schema = object({
  DATABASE_URL: required.matches(
    /^postgres(ql)?:\/\//,
    'must begin with postgres://',
  ),
  DATABASE_POOL_SIZE: count(16, 1000),
  STATEMENT_TIMEOUT_SECONDS: count(60, 86_400),
  APP_SECRET: required.min(32, 'must have 32 characters or more'),
  PUBLIC_URL: address(
    'must be an https:// address, unless its host is loopback',
    ({protocol, hostname}) =>
      protocol === 'https:' ||
      (protocol === 'http:' && LOOPBACK.test(hostname)),
  ).transform((url: string) => url.replace(/\/$/, '')),
  SMTP_URL: address(
    'must be smtps://, or smtp:// with ?requireTLS=true, unless its host is loopback',
    ({protocol, hostname, searchParams}) =>
      protocol === 'smtps:' ||
      (protocol === 'smtp:' &&
        (LOOPBACK.test(hostname) || searchParams.get('requireTLS') === 'true')),
  ),
  SMTP_CODE_CONNECTIONS: count(7, 1000),
  MAIL_FROM: required.matches(/.@./, 'must hold an e-mail address'),
  MAIL_DAILY_CAP_PER_WORKSPACE: count(20_000),
  MAIL_DAILY_CAP_PER_CREATOR: count(50_000),
  SEAL_CERTIFICATE_PATH: string().test(
    'exists',
    'must name an existing PKCS#12 file',
    path => !path || existsSync(path),
  ),
  SEAL_CERTIFICATE_PASSWORD: string().default(''),
  HOST: string().default('127.0.0.1'),
  PORT: count(3000, 65_535),
  TRUSTED_PROXIES: string(),
  REQUESTS_PER_MINUTE_PER_IP: count(180_000),
  CONNECTION_TIMEOUT_SECONDS: count(180, 86_400),
  LOG_LEVEL: string()
    .oneOf(
      ['silent', 'error', 'warn', 'info'],
      'must be silent, error, warn or info',
    )
    .default('info'),
});

export type Settings = InferType<typeof schema>;

type Environment = Record<string, string | undefined>;

/** Throws one error that names every invalid variable. */
function parseEnvironment<Schema extends AnyObjectSchema>(
  variables: Schema,
  env: Environment,
): InferType<Schema> {
  const entries = Object.keys(variables.fields).map(name => [
    name,
    env[name] || undefined,
  ]);
  const {value, fields} = check(variables, Object.fromEntries(entries));
  if (fields) {
    const messages = Object.entries(fields).map(entry => `${entry.join(' ')}.`);
    throw new Error(messages.join('\n'));
  }
  return value;
}

export const readSettings = (env: Environment) => parseEnvironment(schema, env);

/** The settings of a command that only reads the database. */
export const readStorageSettings = (env: Environment) =>
  parseEnvironment(schema.pick(['DATABASE_URL', 'APP_SECRET']), env);
