import {routes} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {FormButton} from '../common';
import {ListSection} from '../pages';
import type {UnitReference} from '../units/UnitReference';
import {VisitorCard} from './VisitorCard';

export function UnitVisitorsSection({unit}: {unit: UnitReference}) {
  const stack = useStack();
  if (!useWorkspace().can('visitors:read')) {
    return null;
  }
  return (
    <ListSection
      title="Visitors"
      route={routes.listVisitors}
      input={{query: {unitId: unit.id, limit: 3}}}
      Card={VisitorCard}
      empty="No visitors yet."
      onSeeAll={() => stack.navigate('VisitorList', {unit})}
      action={
        !unit.archived && (
          <FormButton
            look="link"
            label="Register"
            to={['VisitorForm', {unit}]}
          />
        )
      }
    />
  );
}
