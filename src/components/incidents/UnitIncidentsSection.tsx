import {routes} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {FormButton} from '../common';
import {ListSection} from '../pages';
import type {UnitReference} from '../units/UnitReference';
import {UnitIncidentCard} from './UnitIncidentCard';

export function UnitIncidentsSection({unit}: {unit: UnitReference}) {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListSection
      title="Incidents"
      route={routes.listIncidents}
      input={{query: {unitId: unit.id, limit: 3}}}
      Card={UnitIncidentCard}
      empty="No incidents have been reported."
      onSeeAll={() => stack.navigate('IncidentList', {unit, filter: 'all'})}
      action={
        can('incidents:work') &&
        !unit.archived && (
          <FormButton
            look="link"
            label="Report"
            to={['IncidentForm', {unit}]}
          />
        )
      }
    />
  );
}
