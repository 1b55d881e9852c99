import type {TrailAction, TrailEntry} from '@hallkeep/contract';
import type {Tone} from '../../constants/theme';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard, Text} from '../common';
import type {IconName} from '../common';

const actionStyles: Record<
  TrailAction,
  {title: string; icon: IconName; tone?: Tone}
> = {
  create: {title: 'Uploaded', icon: 'file-upload'},
  sent: {title: 'Sent for signing', icon: 'send'},
  viewed: {title: 'Viewed', icon: 'eye', tone: 'blue'},
  signed: {title: 'Signed', icon: 'draw-pen', tone: 'green'},
  declined: {title: 'Declined', icon: 'close-circle', tone: 'red'},
  reminded: {title: 'Reminded', icon: 'bell-ring'},
  link_replaced: {title: 'Link replaced', icon: 'link-variant'},
  cancelled: {title: 'Cancelled', icon: 'cancel', tone: 'red'},
  hash_mismatch: {
    title: 'Stored PDF found altered',
    icon: 'file-alert',
    tone: 'red',
  },
  completed: {
    title: 'Completed and sealed',
    icon: 'seal-variant',
    tone: 'green',
  },
};

export function TrailEntryCard({item}: {item: TrailEntry}) {
  const {instant} = useWorkspace();
  const actorLabel = [item.signerEmail, item.actorName]
    .filter(Boolean)
    .join(', by ');
  const time = instant(item.at);
  return (
    <RowCard
      {...actionStyles[item.action]}
      details={[actorLabel ? `${actorLabel}\n${time}` : time, item.ip]}>
      {!!item.reason && <Text size={14}>“{item.reason}”</Text>}
    </RowCard>
  );
}
