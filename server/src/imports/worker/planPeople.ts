import {field, formatDay, inWords, personFields} from '@hallkeep/contract';
import type {PersonStatus} from '@hallkeep/contract';
import type {PersonValues} from '../types';
import type {ImportRow} from './ImportRow';
import {
  buildPerson,
  linkToUnit,
  readEmail,
  readFullName,
  readPhone,
  readRelation,
} from './personCells';
import {PersonIndex} from './PersonIndex';
import {assignDefined, planRows, skipRow} from './rowResults';
import type {PlanContext, Planner} from './rowResults';
import {joinParts, toComparisonKey} from './text';
import {UnitIndex, readUnitText} from './UnitIndex';

const MAX_OPENING_POINTS = 1_000_000_000_000;
const POINT_UNITS = ['pt', 'pts', 'points'];

// prettier-ignore
const STATUS_WORDS: Record<PersonStatus, string[]> = {
  active: ['active', 'current', 'new', 'grace', 'pending renewal', 'pending level change', 'aktiv', 'yes', 'y', 'true', '1'],
  waiting: ['waiting', 'pending', 'pending new', 'applied', 'applicant'],
  suspended: ['suspended', 'lapsed', 'expired', 'inactive', 'not active', 'inaktiv', 'no', 'n', 'false', '0'],
  left: ['left', 'former', 'resigned', 'cancelled', 'canceled', 'deceased'],
};

const pointsField = field.integer(0, MAX_OPENING_POINTS);
const balanceField = field.integer(-MAX_OPENING_POINTS, MAX_OPENING_POINTS);

function readPoints(row: ImportRow) {
  const earned = row.validate(
    'points',
    pointsField,
    row.getNumber('points', POINT_UNITS),
  );
  const balance = row.validate(
    'pointsBalance',
    balanceField,
    row.getNumber('pointsBalance', POINT_UNITS),
  );
  const openingPoints = earned ?? Math.max(balance ?? 0, 0);
  const spentPoints = openingPoints - (balance ?? openingPoints);
  if (spentPoints < 0) {
    row.rejectCell('pointsBalance', 'is more than the points earned.');
  }
  return {openingPoints, spentPoints};
}

function readUnitIds(row: ImportRow, units: UnitIndex) {
  const text = readUnitText(row);
  if (!text) {
    return [];
  }
  const labels = units.find(text) ? [text] : text.split(/[,;]/);
  return labels.map(label => units.getActiveUnit(label.trim()).id);
}

function readPerson(row: ImportRow, units: UnitIndex) {
  const email = readEmail(row, 'email');
  const name = readFullName(row) || email || row.rejectMissing('name');
  const leftAt = row.getDay('leftAt');
  return {
    name: row.validate('name', personFields.name, name),
    email,
    phone: readPhone(row, 'phone'),
    status:
      row.getChoice('status', STATUS_WORDS) ?? (leftAt ? 'left' : undefined),
    joinedAt: row.getDay('joinedAt'),
    leftAt,
    archived: row.getFlag('archived') ?? false,
    unitIds: readUnitIds(row, units),
    relation: readRelation(row),
    ...readPoints(row),
  };
}

type RowValues = ReturnType<typeof readPerson>;

/** Returns true if `person` gains a unit. */
function planResidencies(
  person: PersonValues,
  {unitIds, relation, joinedAt}: RowValues,
  {changes, getDefaultMoveInDay}: PlanContext,
) {
  return unitIds
    .map(unitId =>
      linkToUnit(changes, person, {
        unitId,
        relation,
        startsOn: joinedAt ?? getDefaultMoveInDay(unitId),
      }),
    )
    .includes(true);
}

/** Applies a row's `values` to `person`. Returns true if that adds or changes anything. */
function planPerson(
  person: PersonValues,
  values: RowValues,
  context: PlanContext,
) {
  const {changes, today} = context;
  const {email, phone, joinedAt, openingPoints, spentPoints} = values;
  // The status of a person with an account follows the team's rules.
  const status = person.hasMembership ? undefined : values.status;
  const leftAt =
    status === 'left' ? (values.leftAt ?? person.leftAt ?? today) : null;
  const isChanged = assignDefined(person, {
    email,
    phone,
    joinedAt,
    ...(status && {status, leftAt}),
  });
  if (isChanged) {
    changes.people.add(person);
  }

  const isLinked = planResidencies(person, values, context);
  const isCredited = !person.hasPoints && openingPoints + spentPoints > 0;
  if (isCredited) {
    person.hasPoints = true;
    changes.pointsCredits.push({
      personId: person.id,
      kind: 'opening',
      amount: openingPoints,
    });
    if (spentPoints > 0) {
      changes.pointsCredits.push({
        personId: person.id,
        kind: 'spent',
        amount: -spentPoints,
      });
    }
  }
  return isChanged || isLinked || isCredited;
}

const describePerson = ({
  name,
  email,
  phone,
  status,
  joinedAt,
}: PersonValues) => ({
  title: name,
  detail: joinParts([
    email,
    phone,
    inWords(status),
    `Joined ${formatDay(joinedAt)}`,
  ]),
});

const hasContact = (row: ImportRow) =>
  Boolean(row.getCell('email') ?? row.getCell('phone'));

export const planPeople: Planner = (rows, context) => {
  const {existing, changes, today} = context;
  const units = new UnitIndex(existing.units);
  const unmatchedPeople = new PersonIndex(existing.people);
  const earlierRows = new Map<string, {number: number; person: PersonValues}>();

  // A row with only a name must not take the person whom another row identifies.
  const orderedRows = [
    ...rows.filter(hasContact),
    ...rows.filter(row => !hasContact(row)),
  ];

  return planRows(orderedRows, row => {
    const values = readPerson(row, units);
    const {name, email, phone, archived} = values;

    const contactKey = [toComparisonKey(name), email, phone].join('\t');
    const earlierRow = hasContact(row) && earlierRows.get(contactKey);
    if (earlierRow) {
      return planResidencies(earlierRow.person, values, context)
        ? {outcome: 'merge'}
        : skipRow(`${name} is already in row ${earlierRow.number}.`);
    }

    const knownPerson = unmatchedPeople.find(values);
    const person = knownPerson ?? {...buildPerson(name, today), archived};
    if (knownPerson) {
      unmatchedPeople.delete(knownPerson);
    } else {
      changes.people.add(person);
    }
    earlierRows.set(contactKey, {number: row.number, person});
    const isChanged = planPerson(person, values, context);
    if (knownPerson && !isChanged) {
      return skipRow(`${name} is already here.`);
    }
    return {
      outcome: knownPerson ? 'update' : 'create',
      describe: () => describePerson(person),
    };
  });
};
