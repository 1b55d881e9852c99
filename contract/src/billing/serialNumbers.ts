const SERIAL_DIGITS = 6;
const SERIAL_PATTERN = /^(?:inv|rct)?[\s#-]*(\d{1,15})$/i;

const formatSerialNumber = (prefix: string, number: number) =>
  `${prefix}-${String(number).padStart(SERIAL_DIGITS, '0')}`;

export const formatInvoiceNumber = (number: number): string =>
  formatSerialNumber('INV', number);

export const formatReceiptNumber = (number: number): string =>
  formatSerialNumber('RCT', number);

/** Parses "INV-001042", "rct 7", "#7" or "7". Returns null for any other text. */
export function parseSerialNumber(text: string): number | null {
  const digits = SERIAL_PATTERN.exec(text)?.[1];
  return digits ? Number(digits) : null;
}
