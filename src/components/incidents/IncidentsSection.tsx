import {routes} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useIsOffline} from '../../store/hooks';
import {Button} from '../common';
import {ListSection} from '../pages';
import {IncidentRowCard} from './IncidentRowCard';

export function IncidentsSection({unit}: {unit: {id: string; label: string}}) {
  const stack = useStack();
  const {can} = useWorkspace();
  const isOffline = useIsOffline();
  return (
    <ListSection
      title="Incidents"
      route={routes.listIncidents}
      input={{query: {unitId: unit.id, limit: 3}}}
      Card={IncidentRowCard}
      empty="No incidents have been reported."
      onSeeAll={() => stack.navigate('IncidentList', {unit, filter: 'all'})}
      action={
        can('incidents:work') && (
          <Button
            look="link"
            label="Report"
            disabled={isOffline}
            onPress={() => stack.navigate('IncidentForm', {unit})}
          />
        )
      }
    />
  );
}
