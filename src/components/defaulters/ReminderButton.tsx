import {useState} from 'react';
import {formatNameList, routes} from '@hallkeep/contract';
import type {UnreachableDebtor} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {toast} from '../../utils/feedback/toast';
import {ActionButton} from '../common';
import type {ButtonProps} from '../common';
import {MailResultSheet} from './MailResultSheet';

interface Props extends Pick<ButtonProps, 'look' | 'pill'> {
  invoiceId: string;
}

export function ReminderButton({invoiceId, ...button}: Props) {
  const remindInvoice = useWrite(routes.remindInvoice);
  const [unreachableDebtors, setUnreachableDebtors] = useState<
    UnreachableDebtor[]
  >([]);

  async function sendReminder() {
    const reminder = await remindInvoice({id: invoiceId});
    setUnreachableDebtors(reminder.unreachableDebtors);
    if (reminder.recipients.length > 0) {
      toast.done(`Reminder sent to ${formatNameList(reminder.recipients)}`);
    }
  }

  return (
    <>
      <ActionButton {...button} label="Send reminder" onPress={sendReminder} />
      {unreachableDebtors.length > 0 && (
        <MailResultSheet
          title="No mail was sent"
          message="The reminder is recorded, but there is no e-mail address to send it to."
          unreachableDebtors={unreachableDebtors}
          onClose={() => setUnreachableDebtors([])}
        />
      )}
    </>
  );
}
