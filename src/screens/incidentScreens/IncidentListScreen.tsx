import {routes} from '@hallkeep/contract';
import {IncidentCard} from '../../components/incidents/IncidentCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useUser} from '../../store/hooks';

const buildFilters = (userId?: string) =>
  ({
    unresolved: {label: 'Unresolved', query: {unresolved: true}},
    own: {
      label: 'Assigned to me',
      query: {unresolved: true, assigneeId: userId},
    },
    open: {label: 'Unassigned', query: {status: 'open'}},
    assigned: {label: 'Assigned', query: {status: 'assigned'}},
    inProgress: {label: 'In progress', query: {status: 'in_progress'}},
    resolved: {label: 'Resolved', query: {status: 'resolved'}},
    closed: {label: 'Closed', query: {status: 'closed'}},
    all: {label: 'All', query: {}},
  }) as const;

type Params = {
  unit?: {id: string; label: string};
  filter?: keyof ReturnType<typeof buildFilters>;
};

export function IncidentListScreen({route}: ScreenProps<Params | undefined>) {
  const {unit, filter = 'unresolved'} = route.params ?? {};
  const stack = useStack();
  const canWork = useWorkspace().can('incidents:work');
  const filters = buildFilters(useUser()?.id);
  return (
    <ListPage
      title={unit ? `Incidents of ${unit.label}` : 'Incidents'}
      route={routes.listIncidents}
      input={{query: {unitId: unit?.id}}}
      searchHint="Words, unit or number"
      filters={Object.values(filters).filter(
        chip => canWork || chip !== filters.own,
      )}
      startOn={filters[filter].query}
      Card={IncidentCard}
      initialRowCount={3}
      add={
        canWork && {
          label: 'Report an incident',
          onPress: () => stack.navigate('IncidentForm', {unit}),
        }
      }
      empty={{
        icon: 'alert-circle-check-outline',
        title: 'No unresolved incidents',
        message: 'What residents or your team report appears here.',
      }}
    />
  );
}
