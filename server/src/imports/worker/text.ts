const MAX_EXCERPT_LENGTH = 60;

/** A comparison key that ignores case, spacing, character width and a final full stop. */
export const toComparisonKey = (text: string) =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');

/** Lower case without accents. */
export const foldText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Splits folded text into runs of digits and runs of letters. */
export const splitTokens = (text: string): string[] =>
  foldText(text).match(/\d+|[\p{L}\p{M}]+/gu) ?? [];

export const truncateText = (text: string, maxLength = MAX_EXCERPT_LENGTH) =>
  text.length > maxLength
    ? `${text.slice(0, maxLength - 1).toWellFormed()}…`
    : text;

export const joinParts = (
  parts: (string | false | null | undefined)[],
  separator = ' · ',
) => parts.filter(Boolean).join(separator);
