import {countOf, formatAge} from '@hallkeep/contract';
import type {Incident} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useNow} from '../../utils/time/useNow';
import {Button, ButtonRow, RowCard} from '../common';
import {IncidentProgress} from './IncidentProgress';
import {NextStepButton} from './NextStepButton';

export function IncidentCard({item}: {item: Incident}) {
  const stack = useStack();
  const {can, zone} = useWorkspace();
  const now = useNow();
  const photoCount = item.photoUrls.length;
  const openDetails = () => stack.navigate('Incident', {id: item.id});
  return (
    <RowCard
      title={`#${item.number} · ${item.title}`}
      details={[
        formatAge(item.createdAt, zone, now),
        item.unitLabel ?? 'Common area',
        item.assigneeName && `Assigned to ${item.assigneeName}`,
        photoCount > 0 && countOf(photoCount, 'photo'),
      ]}
      onPress={openDetails}>
      <IncidentProgress status={item.status} />
      {can('incidents:work') && item.status !== 'closed' && (
        <ButtonRow>
          <Button pill look="outline" label="Details" onPress={openDetails} />
          <NextStepButton incident={item} />
        </ButtonRow>
      )}
    </RowCard>
  );
}
