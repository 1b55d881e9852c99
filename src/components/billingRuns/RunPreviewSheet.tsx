import {countOf, field, formatNumber, formatPeriod} from '@hallkeep/contract';
import type {BillingRunResult} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Facts, Sheet, SheetContent, Text} from '../common';
import {FormSheet} from '../pages';
import {RunNotices} from './RunNotices';

const emptySchema = field.shape({});

const noCandidateMessages: Record<BillingRunResult['kind'], string> = {
  units: 'There are no units to bill. Add them under Units first.',
  fee_schedule: 'No active member pays this fee. Add or assign members first.',
  late_charges: 'No invoice is overdue by this many days.',
};

interface Props {
  preview: BillingRunResult;
  onConfirm(): Promise<BillingRunResult>;
  onCreated(run: BillingRunResult): void;
  onClose(): void;
}

export function RunPreviewSheet({
  preview,
  onConfirm,
  onCreated,
  onClose,
}: Props) {
  const {money, day} = useWorkspace();
  const {created, firstCharges} = preview;
  const subtitle = `${preview.feeType} · ${formatPeriod(preview.period)} · due ${day(preview.dueDate)}`;
  if (created === 0) {
    const hasCandidates = preview.skipped + preview.unbillable.length > 0;
    return (
      <Sheet title="Nothing new to bill" subtitle={subtitle} onClose={onClose}>
        <SheetContent>
          <Text tone="muted">
            {hasCandidates
              ? 'This run would create no invoices.'
              : noCandidateMessages[preview.kind]}
          </Text>
          <RunNotices run={preview} />
        </SheetContent>
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={`${money(preview.totalMinor)} in all`}
      subtitle={subtitle}
      submitLabel={`Generate ${countOf(created, 'invoice')}`}
      schema={emptySchema}
      onSubmit={onConfirm}
      onSaved={onCreated}
      done="Invoices generated"
      onClose={onClose}>
      {firstCharges.map(({debtorName, amountMinor}, index) => (
        <Facts key={index} of={{[debtorName]: money(amountMinor)}} />
      ))}
      {created > firstCharges.length && (
        <Text size={14} tone="muted">
          and {formatNumber(created - firstCharges.length)} more
        </Text>
      )}
      <RunNotices run={preview} />
    </FormSheet>
  );
}
