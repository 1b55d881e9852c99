import {MAX_PAGE_SIZE, routes} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {ListSection} from '../pages';
import {ContactCard} from './ContactCard';
import {FollowUpButton} from './FollowUpButton';
import {FollowUpCard} from './FollowUpCard';
import {ReminderCard} from './ReminderCard';

/** The staff-only sections of an invoice's page. */
export function FollowUpSections({invoiceId: id}: {invoiceId: string}) {
  const {can} = useWorkspace();
  return (
    <>
      <ListSection
        title="Contacts"
        route={routes.listInvoiceContacts}
        input={{id}}
        Card={ContactCard}
        empty="No current resident was linked to this unit when it was billed. Check its people and their start dates."
      />
      <ListSection
        title="Follow-up notes"
        route={routes.listFollowUps}
        input={{id, query: {limit: MAX_PAGE_SIZE}}}
        Card={FollowUpCard}
        empty="No notes yet."
        action={
          can('invoices:work') && <FollowUpButton look="link" invoiceId={id} />
        }
      />
      <ListSection
        title="Reminders"
        route={routes.listReminders}
        input={{id}}
        Card={ReminderCard}
        empty="None sent."
      />
    </>
  );
}
