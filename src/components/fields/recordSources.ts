import {routes} from '@hallkeep/contract';
import type {RecordSource} from './RecordSheet';

export const unitSource: RecordSource<typeof routes.listUnits> = {
  route: routes.listUnits,
  describe: unit => ({title: unit.label, detail: unit.residentNames}),
};

export const personSource: RecordSource<typeof routes.listPeople> = {
  route: routes.listPeople,
  describe: person => ({
    title: person.name,
    detail: person.unitLabels ?? person.phone ?? person.email,
  }),
};
