import {useState} from 'react';
import {countOf, routes} from '@hallkeep/contract';
import type {ReplyOf} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton} from '../common';
import {MailResultSheet} from '../defaulters/MailResultSheet';

type Result = ReplyOf<typeof routes.mailBillingRun>;

const formatResult = ({mailCount, skippedCount, unreachableDebtors}: Result) =>
  [
    `Sending ${countOf(mailCount, 'e-mail')}.`,
    skippedCount > 0 &&
      `Skipped ${countOf(skippedCount, 'e-mail')} sent before.`,
    unreachableDebtors.length > 0 && 'There is no e-mail address for:',
  ]
    .filter(Boolean)
    .join(' ');

export function MailRunButton({runId}: {runId: string}) {
  const mailRun = useWrite(routes.mailBillingRun);
  const [result, setResult] = useState<Result>();
  return (
    <>
      <ActionButton
        icon="email-fast-outline"
        label="Mail all invoices"
        confirm={{
          title: 'Mail every invoice of this run?',
          message:
            'Each debtor gets their own invoice as a PDF. Anyone who was already sent theirs is skipped.',
        }}
        onPress={async () => setResult(await mailRun({id: runId}))}
      />
      {result && (
        <MailResultSheet
          title="Invoices by mail"
          message={formatResult(result)}
          unreachableDebtors={result.unreachableDebtors}
          onClose={() => setResult(undefined)}
        />
      )}
    </>
  );
}
