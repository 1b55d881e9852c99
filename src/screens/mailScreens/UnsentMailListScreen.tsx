import {routes} from '@hallkeep/contract';
import {RetryAllButton} from '../../components/mail/RetryAllButton';
import {UnsentMailCard} from '../../components/mail/UnsentMailCard';
import {ListPage} from '../../components/pages';

export function UnsentMailListScreen() {
  return (
    <ListPage
      title="Unsent mail"
      route={routes.listUnsentMails}
      searchHint="E-mail address"
      filters={[
        {label: 'All'},
        {label: 'Failing', query: {status: 'failing'}},
        {label: 'Held', query: {status: 'held'}},
        {label: 'Queued', query: {status: 'queued'}},
      ]}
      Card={UnsentMailCard}
      initialRowCount={4}
      summary={<RetryAllButton />}
      empty={{
        icon: 'email-check',
        title: 'All mail has gone out',
        message:
          'An invitation, reminder or announcement that cannot be sent appears here.',
      }}
    />
  );
}
