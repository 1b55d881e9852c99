import {useState} from 'react';
import {countOf, personNouns, routes} from '@hallkeep/contract';
import {ActionButton} from '../../components/common';
import {SelectionList} from '../../components/fields';
import type {RecordSource} from '../../components/fields';
import type {Choice} from '../../components/fields/ChoiceSheet';
import {Page} from '../../components/pages';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {toast} from '../../utils/feedback/toast';

const applicantSource: RecordSource<typeof routes.listPeople> = {
  route: routes.listPeople,
  input: {query: {needsApproval: true}},
  describe: ({name, email, phone}) => ({title: name, detail: email ?? phone}),
};

export function ApprovalScreen() {
  const noun = personNouns[useWorkspace().module];
  const approvePeople = useWrite(routes.approvePeople, {keyByContent: true});
  const [selection, setSelection] = useState<Choice[]>([]);

  async function approveSelection() {
    const personIds = selection.map(({id}) => id);
    const {approvedCount} = await approvePeople({body: {personIds}});
    setSelection([]);
    toast.done(`${countOf(approvedCount, noun)} approved`);
  }

  return (
    <Page
      title="To approve"
      footer={
        selection.length > 0 && (
          <ActionButton
            label={`Approve ${countOf(selection.length, noun)}`}
            onPress={approveSelection}
          />
        )
      }>
      <SelectionList
        source={applicantSource}
        selection={selection}
        onChange={setSelection}
        empty={{
          icon: 'account-check',
          title: 'Nobody is waiting',
          message: 'New applications appear here.',
        }}
      />
    </Page>
  );
}
