import {resolveRangeEnd, resolveRangeStart} from '@hallkeep/contract';
import type {BodyOf, Promotion, routes} from '@hallkeep/contract';
import {invalidField} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {promotions} from './queries';

type Terms = Pick<Promotion, 'kind' | 'value' | 'startsAt' | 'endsAt'>;

/** Validates the cross-field rules, and expands days to their first and last millisecond. */
function normalizeTerms(terms: Terms, timeZone: string) {
  const {kind, value} = terms;
  const startsAt = resolveRangeStart(terms.startsAt, timeZone);
  const endsAt = resolveRangeEnd(terms.endsAt, timeZone);
  if (kind === 'percent' && value > 100) {
    throw invalidField('value', 'A discount cannot be more than 100%.');
  }
  if (endsAt < startsAt) {
    throw invalidField('endsAt', 'A promotion cannot end before it starts.');
  }
  return {kind, value, startsAt, endsAt};
}

export function createPromotion(
  tx: Write,
  body: BodyOf<typeof routes.createPromotion>,
) {
  const terms = normalizeTerms(body, tx.workspace.timeZone);
  tx.announce('catalogue', 'everyone');
  return promotions.insert(tx, {...body, ...terms});
}

export async function updatePromotion(
  tx: Write,
  id: string,
  {version, ...changes}: BodyOf<typeof routes.updatePromotion>,
) {
  const current = await promotions.lock(tx, id, version);
  const terms = normalizeTerms({...current, ...changes}, tx.workspace.timeZone);
  tx.announce('catalogue', 'everyone');
  return promotions.update(tx, id, {...changes, ...terms});
}
