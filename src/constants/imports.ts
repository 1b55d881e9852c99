import type {BankLineStatus, ImportKind} from '@hallkeep/contract';
import type {IconName, Status} from '../components/common';
import type {Destination} from '../navigator/navigation';

/** Parsing and writing the largest files can outlast the default timeout. */
export const IMPORT_TIMEOUT_MS = 180_000;

interface ImportKindDisplay {
  icon: IconName;
  fileHint: string;
  /** The list that shows the imported records. */
  list: Destination;
}

export const importKindDisplays: Record<ImportKind, ImportKindDisplay> = {
  units: {
    icon: 'home-city',
    fileHint:
      'A row for each unit, with its label. Its area, and its owners’ and tenants’ names, e-mail addresses and phones, can come too.',
    list: ['UnitList'],
  },
  people: {
    icon: 'account-group',
    fileHint:
      'A row for each person, with their name. E-mail, phone, status, the day they joined and a customer’s points can come too.',
    list: ['PersonList'],
  },
  'catalog-items': {
    icon: 'package-variant-closed',
    fileHint:
      'A row for each item, with its name and price. Stock, status and variants can come too, as tills and web shops export them.',
    list: ['CatalogItemList'],
  },
  invoices: {
    icon: 'receipt-text',
    fileHint:
      'A row for each unpaid invoice, with who owes it, the amount and the original due date. The period and fee type can come too.',
    list: ['InvoiceList'],
  },
  'bank-statement': {
    icon: 'bank',
    fileHint:
      'The statement as your bank exports it. Each credit is matched to who paid, and nothing is recorded until you confirm.',
    list: ['PaymentList'],
  },
};

export const bankLineStatusPills: Record<BankLineStatus, Status> = {
  matched: {label: 'To confirm', tone: 'blue'},
  unmatched: {label: 'Unmatched', tone: 'yellow'},
  recorded: {label: 'Recorded', tone: 'green'},
  duplicate: {label: 'Seen before', tone: 'muted'},
};
