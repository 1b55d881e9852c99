import type {
  BankLine,
  CatalogItem,
  DateOrder,
  DecimalMark,
  ImportKind,
  ImportPreview,
  ImportProblem,
  Invoice,
  Person,
  Residency,
  Unit,
} from '@hallkeep/contract';
import type {NewInvoice} from '../billing/createInvoices';
import type {StockChange} from '../catalogue/stock';
import type {PointsCredit} from '../loyalty/creditPoints';
import type {WorkspaceFacts} from '../platform/scopes';
import type {JsonBatch} from './batches';

/** The user's choices. Null means that the file determines the value. */
export interface ReadOptions {
  sheetName: string | null;
  columnKeys: (string | null)[] | null;
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark | null;
}

export type UnitValues = Pick<Unit, 'id' | 'label' | 'areaSqm' | 'archived'> &
  Partial<Pick<Unit, 'createdAt'>>;

export interface PersonValues extends Pick<
  Person,
  | 'id'
  | 'name'
  | 'email'
  | 'phone'
  | 'status'
  | 'archived'
  | 'joinedAt'
  | 'leftAt'
> {
  unitIds: string[];
  hasMembership?: boolean;
  hasPoints?: boolean;
}

export type ItemValues = Pick<
  CatalogItem,
  | 'id'
  | 'type'
  | 'name'
  | 'priceMinor'
  | 'stock'
  | 'lowStockThreshold'
  | 'status'
>;

export type InvoiceValues = Pick<
  Invoice,
  'number' | 'debtorId' | 'period' | 'feeType' | 'amountMinor'
>;

export interface Credit extends Pick<
  BankLine,
  'id' | 'row' | 'paidOn' | 'description' | 'amountMinor'
> {
  fingerprint: string;
}

/** The workspace's records that rows are compared with. */
export interface ExistingRecords {
  units: UnitValues[];
  people: PersonValues[];
  items: ItemValues[];
  invoices: InvoiceValues[];
}

/** What an import writes. Several rows can change one unit or person, so those are sets. */
export interface ImportChanges {
  units: Set<UnitValues>;
  people: Set<PersonValues>;
  residencies: Pick<
    Residency,
    'id' | 'unitId' | 'personId' | 'relation' | 'startsOn'
  >[];
  pointsCredits: PointsCredit[];
  items: ItemValues[];
  stockChanges: StockChange[];
  invoices: NewInvoice[];
  credits: Credit[];
}

export interface ImportRequest {
  kind: ImportKind;
  file: {name: string; bytes: Uint8Array};
  options: ReadOptions;
  workspace: WorkspaceFacts;
  today: string;
  existing: ExistingRecords;
}

export type RowProblem = Omit<ImportProblem, 'id'>;

export interface ImportPlan {
  preview: ImportPreview;
  problems: RowProblem[];
  changes: ImportChanges;
}

type Batched<Items> =
  Items extends Iterable<infer Item> ? JsonBatch<Item>[] : never;

/** An `ImportPlan` as the main thread receives it. */
export interface BatchedPlan {
  preview: ImportPreview;
  problems: JsonBatch<RowProblem>[];
  changes: {[Name in keyof ImportChanges]: Batched<ImportChanges[Name]>};
}

export type SerializedRecords = {
  [Name in keyof ExistingRecords]: JsonBatch<ExistingRecords[Name][number]>;
};

/** An `ImportRequest` as the main thread sends it. */
export interface SerializedRequest extends Omit<ImportRequest, 'existing'> {
  existing: SerializedRecords;
}
