import {routes} from '@hallkeep/contract';
import {FeeScheduleCard} from '../../components/fees/FeeScheduleCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function FeeScheduleListScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Fees"
      route={routes.listFeeSchedules}
      searchHint="Fee name"
      filters={[
        {label: 'Current'},
        {label: 'Archived', query: {archived: true}},
      ]}
      Card={FeeScheduleCard}
      add={
        can('billing:full') && {
          label: 'Add a fee',
          onPress: () => stack.navigate('FeeScheduleForm'),
        }
      }
      empty={{
        icon: 'calendar-sync',
        title: 'No fees yet',
        message: 'Set what members pay each year, each month or once.',
      }}
    />
  );
}
