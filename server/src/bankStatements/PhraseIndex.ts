import {MultiMap} from '../imports/worker/MultiMap';

const MAX_PHRASE_TOKENS = 10;

/** Finds the debtors whose phrases occur in a tokenised text. */
export class PhraseIndex {
  private readonly debtorIdsByPhrase = new MultiMap<string, string>();
  private maxTokenCount = 0;

  add(tokens: string[], debtorId: string) {
    const phrase = tokens.slice(0, MAX_PHRASE_TOKENS);
    this.debtorIdsByPhrase.add(phrase.join(' '), debtorId);
    this.maxTokenCount = Math.max(this.maxTokenCount, phrase.length);
  }

  /** The longest phrase wins, so "A-1-02" does not also match "A-1". */
  search(tokens: string[]) {
    const debtorIds = new Set<string>();
    let matchEnd = 0;
    for (let start = 0; start < tokens.length; start++) {
      const maxEnd = Math.min(start + this.maxTokenCount, tokens.length);
      for (let end = maxEnd; end > Math.max(start, matchEnd); end--) {
        const phrase = tokens.slice(start, end).join(' ');
        for (const debtorId of this.debtorIdsByPhrase.get(phrase)) {
          debtorIds.add(debtorId);
          matchEnd = end;
        }
      }
    }
    return [...debtorIds];
  }
}
