import {useState} from 'react';
import type {BankLine} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useTask} from '../../utils/feedback/useTask';
import {Button} from '../common';
import {RecordSheet, personSource, unitSource} from '../fields';
import {useAssignBankLine} from './useAssignBankLine';

interface Props {
  line: BankLine;
  onClose(): void;
}

/** Matches `line` to the unit or person that the user picks. */
export function DebtorSheet({line, onClose}: Props) {
  const {module, money} = useWorkspace();
  const hasUnits = module === 'property';
  const [showsUnits, setShowsUnits] = useState(hasUnits);
  const assignLine = useAssignBankLine();
  const {run} = useTask();
  const sheet = {
    title: `Who paid ${money(line.amountMinor)}?`,
    action: hasUnits && (
      <Button
        look="outline"
        label={showsUnits ? 'People' : 'Units'}
        onPress={() => setShowsUnits(!showsUnits)}
      />
    ),
    onPick: ({id}: {id: string}) =>
      run(() => assignLine(line, {debtorId: id}), 'Credit matched'),
    onClose,
  };
  return showsUnits ? (
    <RecordSheet {...sheet} {...unitSource} />
  ) : (
    <RecordSheet {...sheet} {...personSource} />
  );
}
