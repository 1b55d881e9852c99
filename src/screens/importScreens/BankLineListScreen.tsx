import {useState} from 'react';
import {
  bankLineStatuses,
  countOf,
  formatNumber,
  routes,
} from '@hallkeep/contract';
import type {BankLine} from '@hallkeep/contract';
import {
  BankLineCard,
  ChooseDebtorContext,
} from '../../components/imports/BankLineCard';
import {CommitImportControls} from '../../components/imports/CommitImportControls';
import {DebtorSheet} from '../../components/imports/DebtorSheet';
import {ListPage} from '../../components/pages';
import {bankLineStatusPills} from '../../constants/imports';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

export function BankLineListScreen({route}: ScreenProps<{id: string}>) {
  const {money} = useWorkspace();
  const {data: statement} = useRead(routes.getImport, route.params);
  const [editedLine, setEditedLine] = useState<BankLine>();
  const matched = statement?.credits.matched;
  const statusFilters = bankLineStatuses.map(status => {
    const {label} = bankLineStatusPills[status];
    const count = statement?.credits[status].count;
    return {
      label: count ? `${label} ${formatNumber(count)}` : label,
      query: {status},
    };
  });
  return (
    <ChooseDebtorContext value={setEditedLine}>
      <ListPage
        title="Credits"
        route={routes.listBankLines}
        input={route.params}
        searchHint="Description or who paid"
        filters={[{label: 'All'}, ...statusFilters]}
        Card={BankLineCard}
        initialRowCount={5}
        empty={{
          icon: 'bank',
          title: 'No credits',
          message:
            'This statement shows no money coming in. Go back to check its columns.',
        }}
        footer={
          statement &&
          !!matched?.count && (
            <CommitImportControls
              fileImport={statement}
              label={`Confirm ${countOf(matched.count, 'credit')}`}
              effect={`This confirms ${money(matched.amountMinor)} as received. Unmatched credits stay here for later.`}
              done="Credits confirmed"
            />
          )
        }
      />
      {editedLine && (
        <DebtorSheet
          line={editedLine}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </ChooseDebtorContext>
  );
}
