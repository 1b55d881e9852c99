import {useState} from 'react';
import {ScrollView} from 'react-native';
import {formatStatementNumber, routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useDownload, useWrite} from '../../store/queries';
import {Sheet} from '../common';
import {DateInput} from '../fields';
import {PdfButtons} from './PdfButtons';

interface Props {
  debtorId: string;
  onClose(): void;
}

export function StatementPdfSheet({debtorId: id, onClose}: Props) {
  const {today} = useWorkspace();
  const download = useDownload(routes.downloadStatement);
  const mail = useWrite(routes.mailStatement);
  const [from, setFrom] = useState<string>();
  const [to, setTo] = useState(today);
  const fileName = `${formatStatementNumber(id, to)}.pdf`;
  return (
    <Sheet title="Statement as PDF" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 p-4">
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
      </ScrollView>
    </Sheet>
  );
}
