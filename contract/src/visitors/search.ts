const MAX_SEARCH_TERMS = 8;

/** Lets "WXY-4412" find "WXY 4412". Equivalent to `remove_separators` in SQL. */
export const removeSeparators = (text: string): string =>
  text.replace(/[ .,'’/_-]/g, '');

/** A visitor matches when each term occurs in the name, unit, plate or pass code. */
export const parseSearchTerms = (search = ''): string[] =>
  search.split(/\s+/, MAX_SEARCH_TERMS).map(removeSeparators).filter(Boolean);
