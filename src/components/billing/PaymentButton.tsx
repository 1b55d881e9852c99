import {useWorkspace} from '../../providers/workspaceContext';
import {SheetButton} from '../common';
import {PaymentSheet} from './PaymentSheet';
import type {PaymentTarget} from './PaymentSheet';

/** Renders nothing if the role cannot record payments or nothing is owed. */
export function PaymentButton(target: PaymentTarget) {
  const {can} = useWorkspace();
  if (!can('invoices:work') || target.outstandingMinor === 0) {
    return null;
  }
  return (
    <SheetButton label="Record payment">
      {close => <PaymentSheet {...target} onClose={close} />}
    </SheetButton>
  );
}
