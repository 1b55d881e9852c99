import {
  currencyDigits,
  currencySymbol,
  toMajor,
  toMinor,
} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {DecimalField} from './DecimalField';
import type {DecimalFieldProps} from './DecimalField';

/** Holds minor units. */
export function MoneyField(props: DecimalFieldProps) {
  const {currency, money} = useWorkspace();
  return (
    <DecimalField<number>
      {...props}
      places={currencyDigits(currency)}
      prefix={currencySymbol(currency)}
      toValue={major => toMinor(major, currency)}
      toDecimal={minor => toMajor(minor, currency)}
      echo={money}
    />
  );
}
