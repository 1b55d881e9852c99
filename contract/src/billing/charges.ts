import Big from 'big.js';
import {toMinor} from '../money';

/** `ratePerSqm` is in major units. The product is rounded half up, once. */
export const calculateAreaChargeMinor = (
  areaSqm: number,
  ratePerSqm: string,
  currency: string,
): number => toMinor(Big(ratePerSqm).times(areaSqm), currency);
