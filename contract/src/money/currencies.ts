import {data as iso4217} from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  digits: number;
}

// ISO lists metals and test codes under made-up countries that begin with "Zz".
export const currencies: Currency[] = iso4217
  .filter(({countries}) => !countries[0]?.startsWith('Zz'))
  .map(({code, currency, digits}) => ({code, name: currency, digits}));

const digitsByCode = new Map(
  currencies.map(({code, digits}) => [code, digits]),
);

export const isCurrency = (code: string) => digitsByCode.has(code);

/** The decimals of a currency by ISO 4217, which `Intl` does not follow. */
export function currencyDigits(code: string): number {
  const digits = digitsByCode.get(code);
  if (digits === undefined) {
    throw new RangeError(`${code} is not an ISO 4217 currency.`);
  }
  return digits;
}
