import Big from 'big.js';
import {toMinor} from '../money';

/** `ratePerSqm` is in major units. The product is rounded half up, once. */
export const calculateAreaChargeMinor = (
  areaSqm: number,
  ratePerSqm: string,
  currency: string,
): number => toMinor(Big(ratePerSqm).times(areaSqm), currency);

/** `percent` of `outstandingMinor`, rounded half up. */
export const calculateLateChargeMinor = (
  outstandingMinor: number,
  percent: number,
): number =>
  Big(outstandingMinor)
    .times(percent)
    .div(100)
    .round(0, Big.roundHalfUp)
    .toNumber();
