import type {SignatureField} from '@hallkeep/contract';

export interface PdfTable {
  /** Column widths follow their content. Align money to the right. */
  columns: {heading: string; align?: 'left' | 'right'}[];
  rows: string[][];
  totalRow?: string[];
}

export interface SignatureBox {
  signerIdx: number;
  label: string;
}

/** A fact without a value is omitted. */
export type PdfFact = [label: string, value: string | null | undefined];

export type PdfBlock =
  | {type: 'heading'; text: string}
  | {type: 'paragraph'; text: string}
  | {type: 'facts'; facts: PdfFact[]}
  | ({type: 'table'} & PdfTable)
  | {type: 'signatures'; boxes: SignatureBox[]}
  | {type: 'pageBreak'};

/** The content of a generated PDF. Every string is plain text; `\n` starts a line. */
export interface PdfContent {
  title: string;
  subtitle?: string;
  blocks: PdfBlock[];
  /** Printed on every page, beside the page number. */
  footer?: string;
}

export interface RenderRequest extends PdfContent {
  /** An inspected PDF whose pages precede the content. */
  basePdf?: Uint8Array;
}

export type PdfRejection =
  | 'not_pdf'
  | 'truncated'
  | 'damaged'
  | 'password_required'
  | 'changes_forbidden'
  | 'already_signed';

export type PdfInspection =
  | {rejection: PdfRejection}
  | {rejection?: undefined; pageAspectRatios: number[]};

/** A drawn signature, or the typed `name` when there is no `png`. */
export interface Signature {
  name: string;
  png?: Uint8Array;
}

export interface SignatureStamp extends Signature {
  caption: string;
  fields: SignatureField[];
}

export interface PemKeyPair {
  certificatePem: string;
  privateKeyPem: string;
}

export type SealKey = PemKeyPair | {pkcs12: Uint8Array; password: string};

export interface SealRequest {
  original: Uint8Array;
  stamps: SignatureStamp[];
  appendix: PdfContent;
  key: SealKey;
  sealedAt: Date;
}
