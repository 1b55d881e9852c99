import {v7 as generateId} from 'uuid';
import {personFields} from '@hallkeep/contract';
import type {ImportColumnKey} from '@hallkeep/contract';
import type {ImportChanges, PersonValues} from '../types';
import type {ImportRow} from './ImportRow';
import {joinParts, splitTokens} from './text';

const SCIENTIFIC_NOTATION = /^\d[.,]?\d*e\+\d+$/i;

const RELATION_WORDS = {
  owner: ['owner', 'co owner', 'owner occupier', 'landlord', 'o'],
  tenant: ['tenant', 'renter', 'lessee', 't'],
};

// Chinese and Korean names have no spaces, so each character counts as a word.
const splitName = (name: string) =>
  splitTokens(name.replace(/[\p{Script=Han}\p{Script=Hangul}]/gu, ' $& '));

const containsWords = (name: string, part: string) =>
  splitName(part).every(word => splitName(name).includes(word));

export function readFullName(row: ImportRow) {
  const name = row.getText('name');
  const firstName = row.getText('firstName');
  const lastName = row.getText('lastName');
  // With the columns "Name, Surname" or "Vorname, Name", `name` is the other half.
  const isNameComplete =
    (firstName && lastName) ||
    containsWords(name ?? '', firstName ?? lastName ?? '');
  return name && isNameComplete
    ? name
    : joinParts([firstName ?? name, lastName ?? name], ' ');
}

export const readRelation = (row: ImportRow) =>
  row.getChoice('relation', RELATION_WORDS) ?? 'owner';

export const readEmail = (row: ImportRow, key: ImportColumnKey) =>
  row.validate(key, personFields.email, row.getText(key));

export function readPhone(row: ImportRow, key: ImportColumnKey) {
  const phone = row.getText(key)?.normalize('NFKC');
  if (phone && SCIENTIFIC_NOTATION.test(phone)) {
    row.rejectCell(
      key,
      'has lost digits. Format the column as text and type it again.',
    );
  }
  return row.validate(key, personFields.phone, phone);
}

export const buildPerson = (name: string, joinedAt: string): PersonValues => ({
  id: generateId(),
  name,
  email: null,
  phone: null,
  status: 'active',
  archived: false,
  joinedAt,
  leftAt: null,
  unitIds: [],
});

/** Returns false if the person is archived or already linked to the unit. */
export function linkToUnit(
  changes: ImportChanges,
  person: PersonValues,
  link: Omit<ImportChanges['residencies'][number], 'id' | 'personId'>,
) {
  if (person.archived || person.unitIds.includes(link.unitId)) {
    return false;
  }
  person.unitIds.push(link.unitId);
  changes.residencies.push({id: generateId(), personId: person.id, ...link});
  return true;
}
