import {sql} from 'kysely';
import {always, toExpression} from './filters';
import type {Column, Condition} from './filters';
import {customPlanHint} from './statementHints';

/*
 * A search is planned for its own words. A trigram index finds a rare word
 * fastest, whereas a scan in list order soon fills a page with a frequent one.
 * `searchText` is a result of `searchable()`, which folds case and accents.
 */

const MAX_SEARCH_WORDS = 6;
const TRIGRAM_LENGTH = 3;

type WordMatcher = (searchText: Column, word: string) => Condition;

export const containsSubstring: WordMatcher = (searchText, word) =>
  sql`${customPlanHint} ${toExpression(searchText)} like build_substring_pattern(${word})`;

// The substring test spares most rows of a scan the slower regular expression.
const containsWordPrefix: WordMatcher = (searchText, word) =>
  sql`(${containsSubstring(searchText, word)}
    and ${toExpression(searchText)} ~ build_word_prefix_pattern(${word}))`;

/** One or two characters form a trigram only at the start of a word. */
export const chooseWordMatcher = (words: string[]) =>
  words.every(
    word => word.length < TRIGRAM_LENGTH && /^[\p{L}\p{N}]/u.test(word),
  )
    ? containsWordPrefix
    : containsSubstring;

export const splitSearchWords = (search: string) =>
  search.split(/\s+/, MAX_SEARCH_WORDS);

/** Every word of `search` occurs in `searchText`. */
export function matchesSearchText(
  search: string | undefined,
  searchText: Column,
  wordMatcher?: WordMatcher,
): Condition {
  if (!search) {
    return always;
  }
  const words = splitSearchWords(search);
  const matchWord = wordMatcher ?? chooseWordMatcher(words);
  const conditions = words.map(word => matchWord(searchText, word));
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** `matchesSearchText` for a table that does not store its `search_text`. */
export const matches = (search: string | undefined, ...columns: Column[]) =>
  matchesSearchText(
    search,
    sql`searchable(${sql.join(columns.map(toExpression))})`,
  );

/**
 * For a list that is sorted by the text it searches. Its matches cluster, so a
 * scan in list order pays only if most rows match. Stating the condition twice
 * squares the planner's estimate of their share.
 */
export const preferSearchIndex = (isMatch: Condition): Condition =>
  sql`(${isMatch} and ${isMatch})`;
