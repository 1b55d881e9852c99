import {routes} from '@hallkeep/contract';
import {OfficeTermCard} from '../../components/committee/OfficeTermCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function CommitteeScreen() {
  const stack = useStack();
  const {can} = useWorkspace();
  return (
    <ListPage
      title="Committee"
      route={routes.listOfficeTerms}
      searchHint="Name or office"
      filters={[
        {label: 'In office'},
        {label: 'Incoming', query: {status: 'upcoming'}},
        {label: 'Past', query: {status: 'ended'}},
      ]}
      Card={OfficeTermCard}
      add={
        can('polls:full') && {
          label: 'Add an office holder',
          onPress: () => stack.navigate('OfficeTermForm'),
        }
      }
      empty={{
        icon: 'account-tie',
        title: 'Nobody is in office',
        message:
          'The chair, secretary and other office holders are listed here with their terms.',
      }}
    />
  );
}
