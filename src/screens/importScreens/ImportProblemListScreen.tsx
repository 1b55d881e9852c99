import {routes} from '@hallkeep/contract';
import {ImportProblemCard} from '../../components/imports/ImportProblemCard';
import {ListPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';

export function ImportProblemListScreen({route}: ScreenProps<{id: string}>) {
  return (
    <ListPage
      title="Rows to check"
      route={routes.listImportProblems}
      input={route.params}
      searchHint="Row number or cause"
      filters={[
        {label: 'All'},
        {label: 'Problems', query: {outcome: 'error'}},
        {label: 'Skipped', query: {outcome: 'skip'}},
      ]}
      Card={ImportProblemCard}
      empty={{
        icon: 'check-circle-outline',
        title: 'Nothing to check',
        message: 'Every row of this file can be imported.',
      }}
    />
  );
}
