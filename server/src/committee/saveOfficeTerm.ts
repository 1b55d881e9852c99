import {sql} from 'kysely';
import type {BodyOf, OfficeTerm, routes} from '@hallkeep/contract';
import {people} from '../people/queries';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {officeTerms} from './queries';

async function refuseOverlap(tx: Write, term: OfficeTerm) {
  // Serialises concurrent saves for one person, so the later one sees the earlier.
  await people.lock(tx, term.personId);
  const overlappingTerm = await officeTerms
    .select(tx)
    .where('personId', '=', term.personId)
    .where('id', '!=', term.id)
    .where(sql<boolean>`folded(title) = folded(${term.title})`)
    .where(
      sql<boolean>`daterange(starts_on, ends_on, '[]')
        && daterange(${term.startsOn}, ${term.endsOn}, '[]')`,
    )
    .executeTakeFirst();
  if (overlappingTerm) {
    throw refused(
      `${term.personName} is already ${overlappingTerm.title} during these dates.`,
      'startsOn',
    );
  }
}

export async function createOfficeTerm(
  tx: Write,
  body: BodyOf<typeof routes.createOfficeTerm>,
) {
  const term = await officeTerms.insert(tx, body);
  await refuseOverlap(tx, term);
  return term;
}

export async function updateOfficeTerm(
  tx: Write,
  id: string,
  body: BodyOf<typeof routes.updateOfficeTerm>,
) {
  const term = await officeTerms.patch(tx, id, body);
  await refuseOverlap(tx, term);
  return term;
}
