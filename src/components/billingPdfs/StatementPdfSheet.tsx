import {useState} from 'react';
import {formatStatementNumber, routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useDownload, useWrite} from '../../store/queries';
import {Sheet, SheetContent} from '../common';
import {DateInput} from '../fields';
import {PdfButtons} from './PdfButtons';

interface Props {
  debtorId: string;
  onClose(): void;
}

export function StatementPdfSheet({debtorId: id, onClose}: Props) {
  const {today} = useWorkspace();
  const download = useDownload(routes.downloadStatement);
  const mail = useWrite(routes.mailStatement, {keyByContent: true});
  const [from, setFrom] = useState<string>();
  const [to, setTo] = useState(today);
  const fileName = `${formatStatementNumber(id, to)}.pdf`;
  return (
    <Sheet title="Statement as PDF" onClose={onClose}>
      <SheetContent>
        <DateInput
          optional
          mode="date"
          label="From"
          placeholder="The first invoice"
          value={from}
          max={to}
          onChange={day => setFrom(day ?? undefined)}
        />
        <DateInput
          mode="date"
          label="To"
          value={to}
          min={from}
          max={today}
          onChange={day => setTo(day ?? today)}
        />
        <PdfButtons
          noun="statement"
          onDownload={() => download({id, query: {from, to}}, fileName)}
          onMail={() => mail({id, body: {from, to}})}
        />
      </SheetContent>
    </Sheet>
  );
}
