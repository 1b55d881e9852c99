import {capitalise, mayApprove, personNouns, routes} from '@hallkeep/contract';
import type {QueryOf} from '@hallkeep/contract';
import {useImportAction} from '../../components/imports/useImportAction';
import {ListPage} from '../../components/pages';
import type {ListFilter} from '../../components/pages';
import {ApprovalNotice} from '../../components/people/ApprovalNotice';
import {PersonCard} from '../../components/people/PersonCard';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import type {OpenWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

type PersonQuery = QueryOf<typeof routes.listPeople>;
type PersonFilter = ListFilter<typeof routes.listPeople>;

const committeeFilter: PersonFilter = {
  label: 'Committee',
  query: {role: 'committee'},
};

/** Includes a chip for the period of `initialQuery`, if it has one. */
function buildFilters(
  {module, day}: OpenWorkspace,
  initialQuery: PersonQuery = {},
) {
  const {joinedFrom, leftFrom} = initialQuery;
  const periodFilters: PersonFilter[] = [];
  if (joinedFrom) {
    periodFilters.push({
      label: `Joined since ${day(joinedFrom)}`,
      query: initialQuery,
    });
  }
  if (leftFrom) {
    periodFilters.push({
      label: `Left since ${day(leftFrom)}`,
      query: initialQuery,
    });
  }
  return [
    {label: 'All'},
    ...periodFilters,
    {label: 'Active', query: {status: 'active'}},
    {label: 'Waiting', query: {needsApproval: true}},
    {label: 'Suspended', query: {status: 'suspended'}},
    {label: 'Left', query: {status: 'left'}},
    ...(module === 'business' ? [] : [committeeFilter]),
    {label: 'No e-mail', query: {hasEmail: false}},
    {label: 'Archived', query: {archived: true}},
  ] satisfies PersonFilter[];
}

export function PersonListScreen({
  route,
}: ScreenProps<PersonQuery | undefined>) {
  const stack = useStack();
  const importAction = useImportAction('people');
  const workspace = useWorkspace();
  const {module, can} = workspace;
  const noun = personNouns[module];
  const overview = useRead(
    routes.getOverview,
    mayApprove(workspace) ? {} : null,
  );
  const waitingCount = overview.data?.waitingPeople ?? 0;
  return (
    <ListPage
      title={`${capitalise(noun)}s`}
      route={routes.listPeople}
      searchHint="Name, phone or e-mail"
      filters={buildFilters(workspace, route.params)}
      startOn={route.params}
      summary={waitingCount > 0 && <ApprovalNotice count={waitingCount} />}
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
        secondaryAction: importAction,
      }}
    />
  );
}
