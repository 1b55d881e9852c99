import {getMinutesFileName, routes} from '@hallkeep/contract';
import type {Meeting} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useIsOffline} from '../../store/hooks';
import {useDownload} from '../../store/queries';
import {useNow} from '../../utils/time/useNow';
import {Button, Section, Text, TransferButton} from '../common';
import {MinutesDocumentCard} from './MinutesDocumentCard';
import {MinutesTextCard} from './MinutesTextCard';
import {PrepareMinutesCard} from './PrepareMinutesCard';
import {PublishMinutesButton} from './PublishMinutesButton';

interface Props {
  meeting: Meeting;
  canEdit: boolean;
}

export function MinutesSection({meeting, canEdit}: Props) {
  const {id, minutesDocumentId, minutesStatus, minutesPublished} = meeting;
  const stack = useStack();
  const {can, zone} = useWorkspace();
  const isOffline = useIsOffline();
  const download = useDownload(routes.downloadMinutes);
  const hasStarted = new Date(meeting.startsAt) <= useNow();
  const canPrepare = canEdit && hasStarted;
  const isSigned = minutesPublished || minutesStatus === 'completed';
  return (
    <Section
      title="Minutes"
      action={
        canEdit && (
          <Button
            look="link"
            label="Write minutes"
            disabled={isOffline}
            onPress={() => stack.navigate('MinutesForm', {meeting})}
          />
        )
      }>
      <MinutesTextCard meeting={meeting} />
      {minutesDocumentId && minutesStatus && (
        <MinutesDocumentCard
          documentId={minutesDocumentId}
          status={minutesStatus}
        />
      )}
      {canPrepare && <PrepareMinutesCard meeting={meeting} />}
      {isSigned && (
        <TransferButton
          icon="download"
          label="Download signed minutes"
          onTransfer={onProgress =>
            download({id, onProgress}, getMinutesFileName(meeting, zone))
          }
        />
      )}
      {isSigned && can('polls:full') && (
        <PublishMinutesButton meeting={meeting} />
      )}
      {!minutesStatus && !canPrepare && !isSigned && (
        <Text size={14} tone="muted">
          {hasStarted
            ? 'No signed minutes are available yet.'
            : 'Minutes are signed after the meeting.'}
        </Text>
      )}
    </Section>
  );
}
