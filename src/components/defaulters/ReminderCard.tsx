import type {Reminder} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard} from '../common';

export function ReminderCard({item}: {item: Reminder}) {
  const {instant} = useWorkspace();
  const wasMailed = item.recipients.length > 0;
  return (
    <RowCard
      icon={wasMailed ? 'email-outline' : 'email-off-outline'}
      title={instant(item.createdAt)}
      details={wasMailed ? item.recipients : ['Not mailed: no e-mail address']}
    />
  );
}
