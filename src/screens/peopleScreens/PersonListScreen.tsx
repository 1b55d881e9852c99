import {
  capitalise,
  inWords,
  personNouns,
  personStatuses,
  routes,
} from '@hallkeep/contract';
import type {PersonStatus} from '@hallkeep/contract';
import {ListPage} from '../../components/pages';
import {PersonCard} from '../../components/people/PersonCard';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

const filters = [
  {label: 'All'},
  ...personStatuses.map(status => ({label: inWords(status), query: {status}})),
  {label: 'Archived', query: {archived: true}},
];

export function PersonListScreen({
  route,
}: ScreenProps<{status: PersonStatus} | undefined>) {
  const stack = useStack();
  const {module, can} = useWorkspace();
  const noun = personNouns[module];
  return (
    <ListPage
      title={`${capitalise(noun)}s`}
      route={routes.listPeople}
      searchHint="Name, phone or e-mail"
      filters={filters}
      startOn={route.params}
      Card={PersonCard}
      add={
        can('people:work') && {
          label: `Add a ${noun}`,
          onPress: () => stack.navigate('PersonForm'),
        }
      }
      empty={{
        icon: 'account-group',
        title: `No ${noun}s yet`,
        message:
          'A name is enough. They need no e-mail address and no account.',
      }}
    />
  );
}
