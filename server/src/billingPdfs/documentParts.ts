import type {Invoice} from '@hallkeep/contract';
import type {PdfFact, PdfTable} from '../platform/pdf/types';

export const ledgerColumns: PdfTable['columns'] = [
  {heading: 'Date'},
  {heading: 'Number'},
  {heading: 'Description'},
  {heading: 'Amount', align: 'right'},
];

export const buildDebtorFact = ({unitId, debtorName}: Invoice): PdfFact => [
  unitId ? 'Unit' : 'Name',
  debtorName,
];
