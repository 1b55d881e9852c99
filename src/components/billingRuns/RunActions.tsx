import {formatPeriod, getNextPeriod, routes} from '@hallkeep/contract';
import type {BillingRunDetail} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useWrite} from '../../store/queries';
import {FormButton} from '../common';
import {ReasonButton} from '../pages';

export function RunActions({run}: {run: BillingRunDetail}) {
  const {id} = run;
  const {today} = useWorkspace();
  const voidRun = useWrite(routes.voidBillingRun);
  const isVoid = run.voidReason !== null;
  const repeatPeriod = isVoid ? run.period : getNextPeriod(run.period);
  return (
    <>
      {run.kind === 'units' && (
        <FormButton
          look="outline"
          label={`Repeat for ${formatPeriod(repeatPeriod, today)}`}
          to={['UnitRunForm', {template: {...run, period: repeatPeriod}}]}
        />
      )}
      {!isVoid && run.totalMinor > 0 && (
        <ReasonButton
          label="Void run"
          warning="Its unpaid invoices become void. Those with payments are kept. This cannot be undone."
          done="Run voided"
          onSubmit={body => voidRun({id, body})}
        />
      )}
    </>
  );
}
