import {countOf, getImportKindLabel, personNouns} from '@hallkeep/contract';
import type {Import} from '@hallkeep/contract';
import {importKindDisplays} from '../../constants/imports';
import {useOpen} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {Button, Notice} from '../common';
import {CommitImportControls} from './CommitImportControls';

interface Props {
  fileImport: Import;
  /** True while the preview is being replaced. */
  isUpdating: boolean;
}

/** The next step of an import. */
export function ImportFooter({fileImport, isUpdating}: Props) {
  const open = useOpen();
  const {module} = useWorkspace();
  const {id, kind, status, blocker, counts} = fileImport;

  if (isUpdating) {
    return <Notice icon="progress-clock" message="Reading your file again…" />;
  }
  if (blocker) {
    return <Notice tone="yellow" message={blocker} />;
  }
  if (kind === 'bank-statement') {
    return (
      <Button
        label="Review credits"
        onPress={() => open(['BankLineList', {id}])}
      />
    );
  }
  if (status === 'committed') {
    return (
      <Button
        label={`See ${getImportKindLabel(kind, module).toLowerCase()}`}
        onPress={() => open(importKindDisplays[kind].list)}
      />
    );
  }
  const recordCount = counts.create + counts.update;
  if (recordCount === 0) {
    return <Notice message="This file has nothing to add or update." />;
  }
  const noun = {
    units: 'unit',
    people: personNouns[module],
    'catalog-items': 'item',
    invoices: 'invoice',
  }[kind];
  return (
    <CommitImportControls
      fileImport={fileImport}
      label={`Import ${countOf(recordCount, noun)}`}
      effect="Everything is saved together, and nobody is mailed. An import cannot be undone in one step."
      done="Import finished"
    />
  );
}
