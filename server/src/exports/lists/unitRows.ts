import type {Person, Residency, Unit} from '@hallkeep/contract';
import {amongIds} from '../../platform/database/filters';
import type {WorkspaceScope} from '../../platform/scopes';

type Resident = Pick<Person, 'name' | 'email' | 'phone'> &
  Pick<Residency, 'relation' | 'startsOn'>;

export type UnitRow = Unit & Partial<Resident>;

/** One row for each resident of a unit, or a single row if it is vacant. */
export async function expandUnitRows(
  {db, workspace}: WorkspaceScope,
  units: Unit[],
): Promise<UnitRow[]> {
  const unitIds = units.map(({id}) => id);
  const residents = await db
    .selectFrom('residencies')
    .innerJoin('people', 'people.id', 'residencies.personId')
    .select(['unitId', 'name', 'email', 'phone', 'relation', 'startsOn'])
    .where('residencies.workspaceId', '=', workspace.id)
    .where('people.workspaceId', '=', workspace.id)
    .where(amongIds('unitId', unitIds))
    .orderBy('residencies.id')
    .execute();

  const residentsByUnitId = new Map(unitIds.map(id => [id, [] as Resident[]]));
  for (const resident of residents) {
    residentsByUnitId.get(resident.unitId)!.push(resident);
  }
  return units.flatMap(unit => {
    const unitResidents = residentsByUnitId.get(unit.id)!;
    return unitResidents.length > 0
      ? unitResidents.map(resident => ({...unit, ...resident}))
      : unit;
  });
}
