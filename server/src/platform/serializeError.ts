const OMITTED = '[omitted]';

// Identifiers that Node, PostgreSQL and nodemailer set. None holds a value.
const LOGGED_PROPERTIES = [
  'code',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
  'responseCode',
];

/**
 * The form in which an error is logged. It has no message, because messages
 * quote input: an SQL parameter, part of a body, or the mail that SMTP refused.
 */
export function serializeError(error: unknown) {
  if (!(error instanceof Error)) {
    return {type: typeof error, message: OMITTED, stack: ''};
  }
  const properties = Object.entries(error).filter(([name]) =>
    LOGGED_PROPERTIES.includes(name),
  );
  const frames = (error.stack ?? '')
    .split('\n')
    .filter(line => /^\s+at /.test(line) && !error.message.includes(line));
  return {
    ...Object.fromEntries(properties),
    type: error.constructor.name,
    message: OMITTED,
    stack: frames.join('\n'),
  };
}
