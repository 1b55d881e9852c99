import {object} from 'yup';
import type {InferType} from 'yup';
import {W, field, filter, is} from '../wire';
import type {RouteTable} from '../wire';

export const historyProblemMessages = {
  entry_changed: 'An entry was changed after it was sealed.',
  entry_deleted: 'An entry was removed after it was sealed.',
  entry_inserted: 'An entry was inserted into history that was already sealed.',
  entry_backdated:
    'An entry is dated long before it was written. It was inserted, or one server’s clock was wrong.',
  entry_unsealed:
    'An entry has no seal. It was inserted, or its seal was removed.',
  seal_missing: 'A seal was removed.',
  seal_invalid: 'A seal was changed, or was not made with this server’s key.',
};
type HistoryProblemKind = keyof typeof historyProblemMessages;

const historyProblem = is.shape({
  kind: is.oneOf(Object.keys(historyProblemMessages) as HistoryProblemKind[]),
  sealNumber: is.integer,
  entryId: is.text.nullable(),
  /** The time of the last valid seal. Null if there is none. */
  intactUntil: is.instant.nullable(),
});
export type HistoryProblem = InferType<typeof historyProblem>;

const historyReport = is.shape({
  intact: is.flag,
  sealedEntries: is.integer,
  /** The code of the latest seal. */
  head: is.text.nullable(),
  headSealedAt: is.instant.nullable(),
  /** Counted from the first seal, also when the request has `fromSeal`. */
  verifiedEntries: is.integer,
  /** Entries that are newer than the latest seal. */
  unsealedEntries: is.integer,
  /** The last verified seal that was made long after one of its entries. */
  lateSealAt: is.instant.nullable(),
  /** The `fromSeal` of the next request, if `maxEntries` ended this one. */
  nextSeal: is.integer.nullable(),
  problem: historyProblem.nullable(),
});
export type HistoryReport = InferType<typeof historyReport>;

const SEAL_CODE_RULE = 'Enter the 20 letters and digits of the seal.';

export const sealRoutes = {
  verifyHistory: {
    method: 'GET',
    path: `${W}/audit/verify`,
    summary: 'Verify the audit log against its seals',
    access: 'audit:read',
    query: object({
      fromSeal: filter.positiveInteger,
      maxEntries: filter.positiveInteger,
    }),
    reply: historyReport,
  },
  confirmSeal: {
    method: 'POST',
    path: '/check/seal',
    summary: 'Confirm that a printed seal is still in its audit log',
    access: 'public',
    body: field.shape({
      code: field
        .text(60)
        .matches(/^([\da-f][\s-]*){20}$/i, SEAL_CODE_RULE)
        .required(SEAL_CODE_RULE),
    }),
    reply: is.shape({
      match: is
        .shape({workspaceName: is.text, sealedAt: is.instant})
        .nullable(),
    }),
  },
} as const satisfies RouteTable;
