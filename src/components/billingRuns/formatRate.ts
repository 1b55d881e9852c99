import {currencyDigits, currencySymbol} from '@hallkeep/contract';

/** Formats a decimal rate with at least the currency's decimal places: "1.8" is "$1.80". */
export function formatRate(rate: string, currency: string) {
  const [whole, fraction = ''] = rate.split('.');
  const decimals = fraction.padEnd(currencyDigits(currency), '0');
  return currencySymbol(currency) + (decimals ? `${whole}.${decimals}` : whole);
}
