import {useState} from 'react';
import {
  REMINDER_INTERVAL_HOURS,
  countOf,
  formatAgeingBand,
  routes,
} from '@hallkeep/contract';
import type {BandTotal, ReplyOf} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {SheetButton, Text} from '../common';
import {ChoiceField} from '../fields';
import {FormSheet} from '../pages';
import {MailResultSheet} from './MailResultSheet';

type Result = ReplyOf<typeof routes.remindBand>;

function formatResult(result: Result) {
  const {
    mailCount,
    remindedInvoiceCount,
    skippedInvoiceCount,
    unreachableDebtors,
  } = result;
  return [
    `Recorded ${countOf(remindedInvoiceCount, 'reminder')} and sent ${countOf(mailCount, 'e-mail')}.`,
    skippedInvoiceCount > 0 &&
      `Skipped ${countOf(skippedInvoiceCount, 'invoice')} reminded in the last ${REMINDER_INTERVAL_HOURS} hours.`,
    unreachableDebtors.length > 0 && 'There is no e-mail address for:',
  ]
    .filter(Boolean)
    .join(' ');
}

export function RemindBandButton({bands}: {bands: BandTotal[]}) {
  const {money} = useWorkspace();
  const remindBand = useWrite(routes.remindBand, {keyByContent: true});
  const [result, setResult] = useState<Result>();
  const bandOptions = bands
    .filter(({invoiceCount}) => invoiceCount > 0)
    .map(({band, invoiceCount, outstandingMinor}) => ({
      value: band,
      label: formatAgeingBand(band),
      hint: `${countOf(invoiceCount, 'invoice')}, ${money(outstandingMinor)} in all`,
    }));
  return (
    <>
      <SheetButton pill look="outline" label="Remind many">
        {close => (
          <FormSheet
            title="Remind many"
            submitLabel="Send reminders"
            schema={routes.remindBand.body}
            onSubmit={body => remindBand({body})}
            onSaved={setResult}
            onClose={close}>
            <Text tone="muted">
              Each debtor gets one e-mail that lists their overdue invoices. An
              invoice is reminded at most once in {REMINDER_INTERVAL_HOURS}{' '}
              hours.
            </Text>
            <ChoiceField
              name="band"
              label="Overdue by"
              options={[{value: undefined, label: 'Any'}, ...bandOptions]}
            />
          </FormSheet>
        )}
      </SheetButton>
      {result && (
        <MailResultSheet
          title="Reminders"
          message={formatResult(result)}
          unreachableDebtors={result.unreachableDebtors}
          onClose={() => setResult(undefined)}
        />
      )}
    </>
  );
}
