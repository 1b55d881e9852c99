import {MAX_SIGNERS} from '@hallkeep/contract';
import {listSigningTerms} from '../committee/queries';
import {refused} from '../platform/AppError';
import type {WorkspaceScope} from '../platform/scopes';

/** One signer per person, even when they hold several offices. */
export async function getMinutesSigners(scope: WorkspaceScope) {
  const terms = await listSigningTerms(scope);
  const holders = new Map(terms.map(term => [term.personId, term]));
  if (holders.size === 0) {
    throw refused('Add an office holder who signs the minutes first.');
  }
  if (holders.size > MAX_SIGNERS) {
    throw refused(`At most ${MAX_SIGNERS} office holders can sign minutes.`);
  }
  return [...holders.values()].map(({personId, personName, email}, index) => {
    if (!email) {
      throw refused(`${personName} needs an e-mail address to sign minutes.`);
    }
    const titles = terms
      .filter(term => term.personId === personId)
      .map(({title}) => title);
    return {
      email,
      name: personName,
      order: index + 1,
      label: `${personName}, ${titles.join(' and ')}`,
    };
  });
}
