import Big from 'big.js';
import {array, boolean, number, object, string} from 'yup';
import type {ISchema, ObjectShape} from 'yup';
import {isDay, isInstant} from '../dates/days';
import {MAX_AMOUNT_MINOR} from '../money/amounts';

const REQUIRED = 'This is required.';
const ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;
// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const STORABLE = /^[^\0\p{Surrogate}]*$/u;

export const isId = (value: string) => ID.test(value);

// Yup would read "4 0" as 40 and 5 as "5"; a body must send the right type.
const uncast = (_: unknown, sent: unknown) => sent;

const tidied = (tidy: (sent: string) => string | null) =>
  string()
    .transform((_, sent: unknown) =>
      typeof sent === 'string' ? tidy(sent.trim()) : sent,
    )
    .typeError('This must be text.')
    .matches(STORABLE, 'This holds a character that cannot be saved.');

const plain = tidied(sent => sent || null);
const lowerCase = tidied(sent => sent.toLowerCase() || null);

// Page cursors and JavaScript dates hold milliseconds; PostgreSQL would store more.
const millisecondText = tidied(
  sent => sent.replace(/(\.\d{3})\d+/, '$1') || null,
);

const passes = (check: (value: string) => boolean) => (value?: string | null) =>
  !value || check(value);

const anyNumber = number().transform(uncast).typeError('Enter a number.');

const buildNumberField = (min: number, max: number) =>
  anyNumber
    .min(min, `Enter ${min} or more.`)
    .max(max, `Enter ${max} or less.`)
    .required(REQUIRED);

const integer = (min: number, max: number) =>
  buildNumberField(min, max)
    .integer('Enter a whole number.')
    .meta({type: 'integer'});

const price = integer(0, MAX_AMOUNT_MINOR)
  .min(0, 'The amount cannot be below zero.')
  .max(MAX_AMOUNT_MINOR, 'This amount is too large.')
  .typeError('Enter an amount.')
  .required('Enter an amount.');

/**
 * The parts of a request body, shared by the server and the forms. Each is
 * required; after `.notRequired()` it may be left out, and blank text is null.
 */
export const field = {
  text: (max: number) =>
    plain.max(max, `Use ${max} characters or fewer.`).required(REQUIRED),
  email: lowerCase
    .max(254, 'This address is too long.')
    .email('Enter a valid e-mail address.')
    .matches(/@.+\./, 'Enter a valid e-mail address.')
    .meta({format: 'email'})
    .required('Enter an e-mail address.'),
  id: lowerCase
    .matches(ID, 'Choose one from the list.')
    .meta({format: 'uuid'})
    .required('Choose one.'),
  day: plain
    .test('day', 'Enter a real date.', passes(isDay))
    .meta({format: 'date'})
    .required('Choose a date.'),
  instant: millisecondText
    .test('instant', 'Enter a real date and time.', passes(isInstant))
    .meta({format: 'date-time'})
    .required('Choose a date and time.'),
  dayOrInstant: millisecondText
    .test(
      'dayOrInstant',
      'Enter a real date.',
      passes(value => isDay(value) || isInstant(value)),
    )
    .required('Choose a date.'),
  timeOfDay: plain
    .matches(TIME_OF_DAY, 'Enter a time such as 09:30.')
    .required('Choose a time.'),
  number: buildNumberField,
  integer,
  decimal: (max: number, places: number) =>
    anyNumber
      .min(0, 'This cannot be below zero.')
      .max(max, `Enter ${max} or less.`)
      .test(
        'places',
        `Use ${places} decimals or fewer.`,
        value =>
          !value || !isFinite(value) || Big(value).round(places).eq(value),
      )
      .required(REQUIRED),
  /** From 0 to 1, at any precision. */
  fraction: anyNumber
    .min(0, 'This cannot be below zero.')
    .max(1, 'Enter 1 or less.')
    .required(REQUIRED),
  /** Minor units, zero allowed. */
  price,
  /** Minor units, above zero. */
  amount: price.min(1, 'The amount must be more than zero.'),
  version: integer(1, 2 ** 31 - 1),
  flag: boolean()
    .transform(uncast)
    .typeError('This must be true or false.')
    .required(REQUIRED),
  oneOf: <T extends string>(values: readonly T[]) =>
    string<T>()
      .transform(uncast)
      .typeError('Choose one.')
      .oneOf(values, `Choose one of: ${values.join(', ')}.`)
      .required('Choose one.'),
  listOf: <T>(item: ISchema<T>, max: number) =>
    array(item)
      // Cut short, so that an endless list is refused without checking it all.
      .transform((sent: unknown) =>
        Array.isArray(sent) ? sent.slice(0, max + 1) : sent,
      )
      .typeError('This must be a list.')
      .max(max, `Add ${max} or fewer.`)
      .required(REQUIRED),
  shape: <S extends ObjectShape>(shape: S) =>
    object(shape).typeError('This must be an object.').required(REQUIRED),
};

/** The body of a PATCH: any of the fields, and the version that was read. */
export const changesTo = <S extends ObjectShape>(shape: S) =>
  field.shape(shape).partial().shape({version: field.version});

/** The body of a status change. `version` and `from` are what the caller last read. */
export const buildStatusChangeBody = <T extends string>(
  statuses: readonly T[],
) =>
  field.shape({
    status: field.oneOf(statuses),
    version: field.version.optional(),
    from: field.oneOf(statuses).optional(),
  });

export const reasonBody = field.shape({reason: field.text(500)});
