import type {Module} from '../access';
import {capitalise} from '../text';
import type {ImportKind} from './kinds';

export interface ImportColumn<Key extends string = string> {
  key: Key;
  /** Shown in the app, and written as the header of an export. */
  label: string;
  /**
   * Other accepted headers, most specific first. Case, accents, punctuation and
   * a bracketed suffix are ignored. `*` matches any text.
   */
  synonyms: string[];
  /** Set if only one module has the column. */
  module?: Module;
}

const defineColumn = <Key extends string>(
  key: Key,
  label: string,
  synonyms: string,
  module?: Module,
): ImportColumn<Key> => ({key, label, synonyms: synonyms.split(', '), module});

/** The groups of name, e-mail and phone columns that put several residents in one row. */
export const residentColumnGroups = [
  {prefix: 'owner1', relation: 'owner', number: 1},
  {prefix: 'owner2', relation: 'owner', number: 2},
  {prefix: 'owner3', relation: 'owner', number: 3},
  {prefix: 'tenant1', relation: 'tenant', number: 1},
  {prefix: 'tenant2', relation: 'tenant', number: 2},
  {prefix: 'tenant3', relation: 'tenant', number: 3},
] as const;

const numberedResidentColumns = residentColumnGroups.flatMap(
  ({prefix, relation, number}) => {
    const title = `${capitalise(relation)} ${number}`;
    const buildSynonyms = (...nouns: string[]) =>
      nouns
        .flatMap(noun => [
          `${relation} ${noun} ${number}`,
          `${relation} ${number} ${noun}`,
          ...(number === 1
            ? [`${relation} ${noun}`, `${relation}s ${noun}`]
            : []),
        ])
        .join(', ');
    return [
      defineColumn(`${prefix}Name`, `${title} name`, buildSynonyms('name', '')),
      defineColumn(
        `${prefix}Email`,
        `${title} e-mail`,
        buildSynonyms('email', 'email address'),
      ),
      defineColumn(
        `${prefix}Phone`,
        `${title} phone`,
        buildSynonyms('phone', 'phone number', 'mobile', 'tel', 'contact'),
      ),
    ];
  },
);

const UNIT_SYNONYMS =
  'unit no, unit number, unit label, units, label, flat, flat no, apartment, apartment no, apt, lot, lot no, house no, parcel, wohnung, einheit';
const EMAIL_SYNONYMS = 'email address, mail, email 1, primary email';
const PHONE_SYNONYMS =
  'phone number, phone no, mobile, mobile number, mobile no, mobile phone, cell, cell phone, telephone, tel, contact number, contact no, hp, hp no, handy, telefon';

const blockColumn = defineColumn(
  'block',
  'Block',
  'tower, building, wing',
  'property',
);
const relationColumn = defineColumn(
  'relation',
  'Relation',
  'owner or tenant, owner tenant, resident type',
  'property',
);
const archivedColumn = defineColumn('archived', 'Archived', 'is archived');
const firstNameColumn = defineColumn(
  'firstName',
  'First name',
  'given name, forename, vorname',
);
const lastNameColumn = defineColumn(
  'lastName',
  'Last name',
  'surname, family name, nachname',
);

/**
 * The columns that each kind of import reads. A unit with several residents
 * takes one row for each, or the numbered owner and tenant columns.
 */
// prettier-ignore
export const importColumns = {
  units: [
    defineColumn('unit', 'Unit', UNIT_SYNONYMS),
    blockColumn,
    defineColumn('areaSqm', 'Area (m²)', 'm2, sqm, *area*m2, *area*sqm, size*m2, size*sqm, area, floor area, size, built up, fläche, wohnfläche'),
    defineColumn('areaSqft', 'Area (sq ft)', 'sq ft, square feet, square footage, *area*ft*, *area*feet, *area sf, size*ft*, size*feet, size sf, built up*ft*, built up sf'),
    archivedColumn,
    defineColumn('name', 'Resident', 'resident name, name, full name, occupant'),
    firstNameColumn,
    lastNameColumn,
    defineColumn('email', 'E-mail', `resident email, ${EMAIL_SYNONYMS}`),
    defineColumn('phone', 'Phone', `resident phone, ${PHONE_SYNONYMS}`),
    relationColumn,
    defineColumn('startsOn', 'Moved in', 'move in date, resident since, since, start date'),
    ...numberedResidentColumns,
  ],
  people: [
    defineColumn('name', 'Name', 'full name, customer name, member name, resident name, contact name, display name, customer, member, resident'),
    firstNameColumn,
    lastNameColumn,
    defineColumn('email', 'E-mail', EMAIL_SYNONYMS),
    defineColumn('phone', 'Phone', PHONE_SYNONYMS),
    defineColumn('status', 'Status', 'membership status, member status, active'),
    defineColumn('joinedAt', 'Joined', 'joined at, joined on, join date, date joined, member since, customer since, resident since, moved in, move in date, start of membership, start date, first visit, mitgliedschaftsbeginn'),
    defineColumn('leftAt', 'Left', 'left at, left on, date left'),
    archivedColumn,
    defineColumn('unit', 'Unit', UNIT_SYNONYMS, 'property'),
    blockColumn,
    relationColumn,
    defineColumn('points', 'Points', 'opening points, loyalty points, lifetime points, total points', 'business'),
    defineColumn('pointsBalance', 'Points balance', 'available points, points to spend', 'business'),
  ],
  'catalog-items': [
    defineColumn('name', 'Name', 'item name, product name, title, item, product'),
    defineColumn('type', 'Type', 'item type'),
    defineColumn('price', 'Price', 'variant price, regular price, default price, unit price, selling price, retail price'),
    defineColumn('stock', 'Stock', 'variant inventory qty, current quantity*, in stock, stock quantity, quantity, qty, on hand, inventory'),
    defineColumn('lowStockThreshold', 'Low stock at', 'low stock threshold, low stock amount, low stock'),
    defineColumn('status', 'Status', 'item status'),
    defineColumn('published', 'Published', 'available for sale, active, enabled'),
    archivedColumn,
    defineColumn('trackStock', 'Track stock', 'track inventory, manage stock'),
    defineColumn('handle', 'Handle', 'url handle'),
    defineColumn('option1', 'Variant', 'option 1 value, variation name, variant name, variation'),
    defineColumn('option2', 'Second variant', 'option 2 value'),
    defineColumn('option3', 'Third variant', 'option 3 value'),
  ],
  invoices: [
    defineColumn('unit', 'Unit', UNIT_SYNONYMS, 'property'),
    blockColumn,
    defineColumn('name', 'Name', 'full name, member name, resident name, member, resident, person, debtor, billed to'),
    firstNameColumn,
    lastNameColumn,
    defineColumn('email', 'E-mail', EMAIL_SYNONYMS),
    defineColumn('period', 'Period', 'billing period, month, year'),
    defineColumn('feeType', 'Fee type', 'charge type, fee name, description, type, item'),
    defineColumn('amount', 'Amount', 'invoice amount, total, total amount, billed'),
    defineColumn('paid', 'Paid', 'amount paid, paid amount'),
    defineColumn('outstanding', 'Outstanding', 'outstanding amount, amount due, balance due, amount owed, left to pay, arrears, owed, owing, balance'),
    defineColumn('dueDate', 'Due date', 'due, due on, date due, payment due, pay by'),
    defineColumn('status', 'Status', 'invoice status'),
  ],
  'bank-statement': [
    defineColumn('date', 'Date', 'transaction date, booking date, posting date, posted date, completed date, value date, buchungstag, datum'),
    defineColumn('description', 'Description', 'transaction description, transaction details, details, narrative, narration, particulars, memo, verwendungszweck'),
    defineColumn('payer', 'Payer', 'payer name, counterparty, name, payee, sender'),
    defineColumn('reference', 'Reference', 'payment reference, reference no, reference number, ref, ref no'),
    defineColumn('credit', 'Money in', 'credit, credits, credit amount, paid in, deposit, deposits, deposit amount, haben'),
    defineColumn('debit', 'Money out', 'debit, debits, debit amount, paid out, withdrawal, withdrawals, withdrawal amount, soll'),
    defineColumn('amount', 'Amount', 'transaction amount, betrag, umsatz'),
    defineColumn('direction', 'In or out', 'credit debit, debit credit, credit debit indicator, cr dr, dr cr, dc, cd, soll haben, direction, type, transaction type'),
    defineColumn('currency', 'Currency', 'ccy, währung'),
    defineColumn('status', 'Status', 'transaction status, state'),
  ],
} satisfies Record<ImportKind, ImportColumn[]>;

export type ImportColumnKey = (typeof importColumns)[ImportKind][number]['key'];

/** A file needs at least one column of each group. */
export const requiredImportColumns: Record<ImportKind, ImportColumnKey[][]> = {
  units: [['unit']],
  people: [['name', 'firstName', 'lastName']],
  'catalog-items': [['name'], ['price']],
  invoices: [
    ['unit', 'name', 'lastName', 'email'],
    ['amount', 'outstanding'],
    ['dueDate'],
  ],
  'bank-statement': [['date'], ['credit', 'amount']],
};

export function getImportColumns(kind: ImportKind, module: Module) {
  const columns: ImportColumn<ImportColumnKey>[] = importColumns[kind];
  return columns.filter(column => !column.module || column.module === module);
}
