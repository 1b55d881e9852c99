import type {AuditEntry} from '../audit';
import {formatInvoiceNumber, formatReceiptNumber} from '../billing';
import {formatPeriod, isDay, isInstant} from '../dates';
import {formatOrderLines} from '../orders';
import type {OrderLine} from '../orders';
import {countOf, formatNumber, formatSignedNumber, inWords} from '../text';
import {isId} from '../wire';

/** How a workspace writes money, days and instants. */
export interface ValueFormats {
  money(minor: number): string;
  day(day: string): string;
  instant(instant: string): string;
}

export interface AuditContext {
  entry: AuditEntry;
  workspace: ValueFormats;
}

const REFERENCE_FIELDS = /(Ids?|By)$/;
const ENUM_FIELDS =
  /^(role|eligibleRoles|kind|type|module|relation|cycle|sender|mailAudience|dateOrder|decimalMark)$|(status|method)$/i;

export const isEnumField = (field: string) => ENUM_FIELDS.test(field);

export const getEntryValues = ({before, after}: AuditEntry) =>
  after ?? before ?? {};

const serialFormatters: Record<string, (number: number) => string> = {
  invoices: formatInvoiceNumber,
  payments: formatReceiptNumber,
};

function formatNumeric(
  field: string,
  value: number,
  {entry, workspace}: AuditContext,
) {
  if (field.endsWith('Minor')) {
    return workspace.money(value);
  }
  switch (field) {
    case 'number':
      return serialFormatters[entry.entity]?.(value) ?? `#${value}`;
    case 'size':
      return `${formatNumber(Math.ceil(value / 1024))} KB`;
    case 'balanceDelta':
    case 'pointsDelta':
      return `${formatSignedNumber(value)} ${Math.abs(value) === 1 ? 'point' : 'points'}`;
    case 'anniversaryYear':
      return String(value);
    default:
      return formatNumber(value);
  }
}

function formatText(
  field: string,
  text: string,
  {entry, workspace}: AuditContext,
) {
  if (REFERENCE_FIELDS.test(field) && isId(text)) {
    return entry.names[text] ?? 'a removed record';
  }
  if (isDay(text)) {
    return workspace.day(text);
  }
  if (isInstant(text)) {
    return workspace.instant(text);
  }
  if (field === 'period') {
    return formatPeriod(text);
  }
  if (field === 'openFrom' || field === 'openTo') {
    return text.slice(0, 'HH:mm'.length);
  }
  // In every other entity, `reason` is text that a user typed.
  const isMatchReason = entry.entity === 'bank_lines' && field === 'reason';
  return isEnumField(field) || isMatchReason ? inWords(text) : text;
}

function formatList(field: string, items: unknown[], context: AuditContext) {
  switch (field) {
    case 'lines':
      return formatOrderLines(items as OrderLine[]);
    case 'fields':
      return countOf(items.length, 'field');
    case 'agenda':
    case 'resolutions':
      return (items as {text: string}[]).map(({text}) => text).join('\n');
    case 'options':
      return (items as {label: string}[]).map(({label}) => label).join('\n');
    default:
      return items
        .map(item => formatAuditValue(field, item, context))
        .join('\n');
  }
}

/** Formats one value of an audit entry. Returns '' for null and for an empty list. */
export function formatAuditValue(
  field: string,
  value: unknown,
  context: AuditContext,
): string {
  if (Array.isArray(value)) {
    return value.length > 0 ? formatList(field, value, context) : '';
  }
  switch (typeof value) {
    case 'string':
      return formatText(field, value, context);
    case 'number':
      return formatNumeric(field, value, context);
    case 'boolean':
      return value ? 'Yes' : 'No';
    default:
      return Object.entries(value ?? {})
        .map(
          ([name, part]) =>
            `${inWords(name)}: ${formatAuditValue(name, part, context)}`,
        )
        .join(', ');
  }
}
