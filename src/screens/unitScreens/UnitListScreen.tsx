import {routes} from '@hallkeep/contract';
import {useImportAction} from '../../components/imports/useImportAction';
import {ListPage} from '../../components/pages';
import {UnitCard} from '../../components/units/UnitCard';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function UnitListScreen() {
  const stack = useStack();
  const importAction = useImportAction('units');
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Units"
      route={routes.listUnits}
      searchHint="Unit label"
      filters={[
        {label: 'All'},
        {label: 'Vacant', query: {vacant: true}},
        {label: 'Archived', query: {archived: true}},
      ]}
      Card={UnitCard}
      initialRowCount={7}
      add={
        can('units:full') && {
          label: 'Add a unit',
          onPress: () => stack.navigate('UnitForm'),
        }
      }
      empty={{
        icon: 'home-city',
        title: 'No units yet',
        message: 'Add each flat, house or lot, and you can bill them together.',
        secondaryAction: importAction,
      }}
    />
  );
}
