const counts = new Intl.NumberFormat('en', {maximumFractionDigits: 4});

export const formatNumber = (value: number): string => counts.format(value);

/** "+5", "−5" or "0". */
export const formatSignedNumber = (value: number): string =>
  value > 0 ? `+${formatNumber(value)}` : formatNumber(value).replace('-', '−');

/** "1 unit", "1,200 units". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const capitalise = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** A status or field name as words: `in_progress` is "In progress". */
export const inWords = (name: string): string =>
  capitalise(
    name
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[_-]/g, ' ')
      .toLowerCase(),
  );

/** "A-1, A-2, A-3 and 5 more". */
export function formatNameList(names: string[], maxCount = 3): string {
  const listed = names.slice(0, maxCount).join(', ');
  return names.length > maxCount
    ? `${listed} and ${formatNumber(names.length - maxCount)} more`
    : listed;
}
