const counts = new Intl.NumberFormat('en', {maximumFractionDigits: 4});

export const formatNumber = (value: number): string => counts.format(value);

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
