import type {StatementLine} from '@hallkeep/contract';
import type {Tone} from '../../constants/theme';
import type {IconName} from '../common';

export const ledgerIcons: Record<
  StatementLine['kind'],
  {icon: IconName; tone: Tone}
> = {
  invoice: {icon: 'receipt-text', tone: 'purple'},
  payment: {icon: 'cash-check', tone: 'green'},
  reversal: {icon: 'cash-refund', tone: 'red'},
};
