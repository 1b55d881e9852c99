import type {MatchReason} from '@hallkeep/contract';
import type {Credit, ExistingRecords} from '../imports/types';
import {splitTokens} from '../imports/worker/text';
import {PhraseIndex} from './PhraseIndex';

const UNIT_WORDS = ['unit', 'flat', 'apt', 'apartment', 'lot', 'house'];

/** Indexes the ways in which a transfer names a debtor, most reliable first. */
export function buildDebtorIndexes(
  {units, people}: Pick<ExistingRecords, 'units' | 'people'>,
  credits: Credit[],
): [MatchReason, PhraseIndex][] {
  const labels = new PhraseIndex();
  const compactLabels = new PhraseIndex();
  for (const {id, label} of units) {
    const tokens = splitTokens(label);
    const isDistinctive =
      /\p{L}/u.test(label) && (tokens.length > 1 || label.length > 3);
    if (isDistinctive) {
      labels.add(tokens, id);
      compactLabels.add(splitTokens(tokens.join('')), id);
    } else {
      // On its own, "12" or "3-05" would match dates and amounts.
      UNIT_WORDS.forEach(word => labels.add([word, ...tokens], id));
    }
  }

  const statementTokens = new Set(
    credits.flatMap(({description}) => splitTokens(description)),
  );
  const fullNames = new PhraseIndex();
  const shortNames = new PhraseIndex();
  for (const {id, name, unitIds} of people) {
    const tokens = splitTokens(name);
    // Each person costs a dozen index entries, so those who cannot match are left out.
    if (!tokens.some(token => statementTokens.has(token))) {
      continue;
    }
    const firstName = tokens[0] ?? '';
    const lastName = tokens.at(-1) ?? '';
    for (const debtorId of [id, ...unitIds]) {
      fullNames.add(tokens, debtorId);
      fullNames.add([lastName, ...tokens.slice(0, -1)], debtorId);
      for (const givenName of [firstName, firstName.charAt(0)]) {
        shortNames.add([givenName, lastName], debtorId);
        shortNames.add([lastName, givenName], debtorId);
      }
    }
  }
  return [
    ['unit', labels],
    ['unit', compactLabels],
    ['name', fullNames],
    ['name', shortNames],
  ];
}
