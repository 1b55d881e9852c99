import type {AuditEntry, AuditValues} from '../audit';
import {inWords} from '../text';
import {formatAuditValue} from './formatAuditValue';
import type {ValueFormats} from './formatAuditValue';

// Bookkeeping columns, and columns that repeat another in a less readable form.
const HIDDEN_FIELDS = new Set([
  'id',
  'workspaceId',
  'version',
  'createdAt',
  'attempted',
  'columnKeys',
  'completedHash',
  'fileHash',
  'fingerprint',
  'gateSearchText',
  'importId',
  'mailingId',
  'mediaType',
  'pageAspectRatios',
  'position',
  'resultHash',
  'searchText',
  'sha256',
  'signerIdx',
  'sortKey',
  'voucherIssueId',
]);

const fieldLabels: Record<string, string> = {
  areaSqm: 'Area in m²',
  balanceDelta: 'Points to spend',
  byUserId: 'Author',
  created: 'Invoices created',
  eligible: 'Eligible voters',
  email: 'E-mail',
  fields: 'Signature fields',
  hashMismatch: 'Stored PDF altered',
  mailCount: 'E-mails',
  minPoints: 'Minimum points',
  pointsDelta: 'Points earned',
  q: 'Search',
  ratePerSqm: 'Rate per m²',
  regDeadline: 'Sign-up deadline',
  signedIp: 'Signed from',
  signerEmail: 'Signer',
  unbillable: 'Not billed',
  value: 'Percent off',
};

export interface ChangedField {
  label: string;
  before?: string;
  after?: string;
}

const getFieldLabel = (field: string) =>
  fieldLabels[field] ?? inWords(field.replace(/Minor$|Id(?=s?$)/, ''));

function getShownValue(values: AuditValues | null, field: string) {
  const value = values?.[field] ?? null;
  const repeatsDebtor =
    field === 'debtorId' && (values?.unitId ?? values?.personId) === value;
  const repeatsAmount = field === 'value' && values?.kind === 'amount';
  const isEmptyList = Array.isArray(value) && value.length === 0;
  return repeatsDebtor || repeatsAmount || isEmptyList ? null : value;
}

const listChangedFieldNames = ({before, after}: AuditEntry) =>
  Object.keys({...before, ...after}).filter(
    field =>
      !HIDDEN_FIELDS.has(field) &&
      JSON.stringify(getShownValue(before, field)) !==
        JSON.stringify(getShownValue(after, field)),
  );

export const listChangedLabels = (entry: AuditEntry) =>
  listChangedFieldNames(entry).map(getFieldLabel);

/** The fields that an entry changed, as people write them. */
export function changedFields(
  entry: AuditEntry,
  workspace: ValueFormats,
): ChangedField[] {
  const formatField = (values: AuditValues | null, field: string) =>
    values
      ? formatAuditValue(field, getShownValue(values, field), {
          entry,
          workspace,
        }) || 'None'
      : undefined;
  return listChangedFieldNames(entry).map(field => ({
    label: getFieldLabel(field),
    before: formatField(entry.before, field),
    after: formatField(entry.after, field),
  }));
}
