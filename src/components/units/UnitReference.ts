import type {Unit} from '@hallkeep/contract';

/** What the sections of a unit's page need to know of the unit. */
export type UnitReference = Pick<Unit, 'id' | 'label' | 'archived'>;
