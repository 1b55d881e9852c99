import type {PersonValues} from '../types';
import {MultiMap} from './MultiMap';
import {toComparisonKey} from './text';

// Keeps a lookup constant-time in a file with thousands of rows named "Walk-in".
const MAX_COMPARED_NAMESAKES = 50;
// Enough to identify a number with or without its country code.
const COMPARED_PHONE_DIGITS = 8;

interface Identity {
  name: string;
  email?: string | null;
  phone?: string | null;
  unitIds: string[];
}

function getIdentityKeys({name, email, phone, unitIds}: Identity) {
  const nameKey = toComparisonKey(name);
  const phoneDigits = phone?.replace(/\D/g, '').slice(-COMPARED_PHONE_DIGITS);
  const details = [email, phoneDigits, ...unitIds].filter(Boolean);
  return {nameKey, detailKeys: details.map(detail => `${nameKey}\t${detail}`)};
}

const haveComparableDetail = (a: Identity, b: Identity) =>
  Boolean(
    (a.email && b.email) ||
    (a.phone && b.phone) ||
    (a.unitIds[0] && b.unitIds[0]),
  );

/**
 * Finds the person that a row describes. The name must match, together with
 * the e-mail address, phone or unit if both sides have one of those.
 */
export class PersonIndex {
  private readonly peopleByKey = new MultiMap<string, PersonValues>();
  private readonly unindexedByName: MultiMap<string, PersonValues>;

  constructor(people: PersonValues[]) {
    this.unindexedByName = MultiMap.groupBy(people, ({name}) =>
      toComparisonKey(name),
    );
  }

  /** Indexes the identity's namesakes on first use, because most files name few of the people. */
  private prepareKeys(identity: Identity) {
    const keys = getIdentityKeys(identity);
    this.unindexedByName
      .takeAll(keys.nameKey)
      .forEach(person => this.add(person));
    return keys;
  }

  add(person: PersonValues, unitIds = person.unitIds) {
    const {nameKey, detailKeys} = this.prepareKeys({...person, unitIds});
    for (const key of [nameKey, ...detailKeys]) {
      this.peopleByKey.add(key, person);
    }
  }

  delete(person: PersonValues) {
    const {nameKey, detailKeys} = this.prepareKeys(person);
    for (const key of [nameKey, ...detailKeys]) {
      this.peopleByKey.get(key).delete(person);
    }
  }

  find(identity: Identity) {
    const {nameKey, detailKeys} = this.prepareKeys(identity);
    for (const key of detailKeys) {
      const [person] = this.peopleByKey.get(key);
      if (person) {
        return person;
      }
    }
    let comparedCount = 0;
    for (const namesake of this.peopleByKey.get(nameKey)) {
      if (!haveComparableDetail(namesake, identity)) {
        return namesake;
      }
      if (++comparedCount === MAX_COMPARED_NAMESAKES) {
        break;
      }
    }
    return undefined;
  }
}
