import {routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import {equals} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {moveIn, moveOut} from './moves';
import {listUnits, residencies, units} from './queries';

export const unitsDomain: Domain = {
  constraints: {
    one_unit_per_label: {
      field: 'label',
      message: 'There is already a unit with this label.',
    },
    one_residency_per_unit_and_person: {
      message: 'This person is already linked to this unit.',
    },
  },
  handlers: [
    handle(routes.listUnits, (scope, {query}) => listUnits(scope, query)),

    handle(routes.getUnit, (scope, {id}) => units.get(scope, id)),

    handle(routes.createUnit, (tx, {body}) => units.insert(tx, body)),

    handle(routes.updateUnit, async (tx, {id, body}) => {
      const unit = await units.patch(tx, id, body);
      if (unit.archived && unit.residentNames) {
        throw refused('Move everyone out before archiving this unit.');
      }
      tx.announce('units', [id]);
      return unit;
    }),

    handle(routes.listResidencies, (scope, {query}) =>
      readPage(
        residencies
          .select(scope)
          .where(equals('unitId', query.unitId))
          .where(equals('personId', query.personId)),
        query,
        {id: 'id'},
      ),
    ),

    handle(routes.moveIn, (tx, {body}) => moveIn(tx, body)),

    handle(routes.updateResidency, async (tx, {id, body}) => {
      const residency = await residencies.patch(tx, id, body);
      tx.recheckAccess([residency.personId]);
      return residency;
    }),

    handle(routes.moveOut, async (tx, {id}) =>
      moveOut(tx, await residencies.get(tx, id)),
    ),
  ],
};
