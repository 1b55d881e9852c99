import {formatPeriod} from '@hallkeep/contract';
import type {Invoice} from '@hallkeep/contract';

export const formatFee = ({
  feeType,
  period,
}: Pick<Invoice, 'feeType' | 'period'>) =>
  `${feeType}, ${formatPeriod(period)}`;
