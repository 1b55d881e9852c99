import {v7 as generateId} from 'uuid';
import {
  AREA_PLACES,
  formatNumber,
  personFields,
  residentColumnGroups,
  unitFields,
} from '@hallkeep/contract';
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
import type {Planner} from './rowResults';
import {joinParts} from './text';
import {UnitIndex, readUnitLabel} from './UnitIndex';

const SQUARE_METRES_PER_SQUARE_FOOT = 0.09290304;
const VACANCY_LABEL = /^\(?(vacant|unsold|empty|none)\)?$/i;

/** A merged cell fills only its first row, which would join the equal unit numbers of several blocks. */
function assertHasBlock(row: ImportRow, label: string) {
  if (!row.getText('block') && !/^\p{L}/u.test(label)) {
    row.rejectCell('block', 'is missing. Fill it in on every row.');
  }
}

function readArea(row: ImportRow) {
  const squareMetres = row.getNumber('areaSqm', ['m2', 'sqm']);
  if (squareMetres) {
    return row.validate('areaSqm', unitFields.areaSqm, squareMetres);
  }
  const squareFeet = row.getNumber('areaSqft', ['ft2', 'sqft', 'sf']);
  if (!squareFeet) {
    return undefined;
  }
  const converted = squareFeet * SQUARE_METRES_PER_SQUARE_FOOT;
  return row.validate(
    'areaSqft',
    unitFields.areaSqm,
    Number(converted.toFixed(AREA_PLACES)),
  );
}

function readResidents(row: ImportRow) {
  const residents = [
    {
      nameKey: 'name' as const,
      name: readFullName(row),
      email: readEmail(row, 'email'),
      phone: readPhone(row, 'phone'),
      relation: readRelation(row),
    },
    ...residentColumnGroups.map(({prefix, relation}) => ({
      nameKey: `${prefix}Name` as const,
      name: row.getText(`${prefix}Name`) ?? '',
      email: readEmail(row, `${prefix}Email`),
      phone: readPhone(row, `${prefix}Phone`),
      relation,
    })),
  ].filter(
    ({name, email, phone}) =>
      (name || email || phone) && !VACANCY_LABEL.test(name),
  );

  // With the columns "Owner, E-mail, Phone", the contact details are the owner's.
  const [first, second] = residents;
  if (first?.nameKey === 'name' && !first.name && second) {
    second.email ??= first.email;
    second.phone ??= first.phone;
    residents.shift();
  }
  for (const {nameKey, name} of residents) {
    row.validate(
      nameKey,
      personFields.name,
      name || row.rejectMissing(nameKey),
    );
  }
  return residents;
}

type Resident = ReturnType<typeof readResidents>[number];

export const planUnits: Planner = (rows, context) => {
  const {existing, changes, getDefaultMoveInDay} = context;
  const units = new UnitIndex(existing.units);
  const people = new PersonIndex(
    existing.people.filter(({archived}) => !archived),
  );
  const hasBlocks = rows.some(row => row.getCell('block'));
  const countedUnitIds = new Set<string>();
  const unitIdsWithArea = new Set<string>();

  /** Returns true if the resident adds or changes anything. */
  function planResident(resident: Resident, unitId: string, startsOn: string) {
    const {name, email, phone, relation} = resident;
    const knownPerson = people.find({...resident, unitIds: [unitId]});
    const person = knownPerson ?? buildPerson(name, startsOn);
    const isChanged = assignDefined(person, {email, phone}) || !knownPerson;
    if (isChanged) {
      changes.people.add(person);
    }
    const isLinked = linkToUnit(changes, person, {unitId, relation, startsOn});
    people.add(person, [unitId]);
    return isChanged || isLinked;
  }

  return planRows(rows, row => {
    const label = readUnitLabel(row);
    if (hasBlocks) {
      assertHasBlock(row, label);
    }
    const areaSqm = readArea(row);
    const archived = row.getFlag('archived') ?? false;
    const residents = readResidents(row);
    const startsOn = row.getDay('startsOn');

    const knownUnit = units.find(label);
    const unit = knownUnit ?? {
      id: generateId(),
      label,
      areaSqm: null,
      archived,
    };
    if (unit.archived && residents.length > 0) {
      row.rejectCell('unit', 'is archived, so nobody can be linked to it.');
    }
    if (areaSqm && unitIdsWithArea.has(unit.id) && areaSqm !== unit.areaSqm) {
      row.rejectCell('unit', 'has a different area in an earlier row.');
    }

    units.add(unit);
    if (areaSqm) {
      unitIdsWithArea.add(unit.id);
    }
    const isUnitChanged = assignDefined(unit, {areaSqm}) || !knownUnit;
    if (isUnitChanged) {
      changes.units.add(unit);
    }
    const residentChanges = residents.map(resident =>
      planResident(resident, unit.id, startsOn ?? getDefaultMoveInDay(unit.id)),
    );
    if (!isUnitChanged && !residentChanges.includes(true)) {
      return skipRow(`${unit.label} is already here.`);
    }
    if (countedUnitIds.has(unit.id)) {
      return {outcome: 'merge'};
    }
    countedUnitIds.add(unit.id);
    return {
      outcome: knownUnit ? 'update' : 'create',
      describe: () => ({
        title: unit.label,
        detail: joinParts([
          areaSqm !== undefined && `${formatNumber(areaSqm)} m²`,
          ...residents.flatMap(({name, phone}) => [name, phone]),
        ]),
      }),
    };
  });
};
