import {getMinutesFileName, routes} from '@hallkeep/contract';
import type {Meeting, OfficeTerm} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {useDownload} from '../../store/queries';
import {useNow} from '../../utils/time/useNow';
import {FormButton, Section, Text, TransferButton} from '../common';
import {MinutesDocumentCard} from './MinutesDocumentCard';
import {MinutesTextCard} from './MinutesTextCard';
import {PrepareMinutesCard} from './PrepareMinutesCard';
import {PublishMinutesButton} from './PublishMinutesButton';

interface Props {
  meeting: Meeting;
  canEdit: boolean;
  signingTerms?: OfficeTerm[];
}

export function MinutesSection({meeting, canEdit, signingTerms}: Props) {
  const {id, minutesDocumentId, minutesStatus, minutesPublished} = meeting;
  const {can, zone} = useWorkspace();
  const download = useDownload(routes.downloadMinutes);
  const hasStarted = new Date(meeting.startsAt) <= useNow();
  const canPrepare = canEdit && hasStarted;
  const isSigned = minutesPublished || minutesStatus === 'completed';
  return (
    <Section
      title="Minutes"
      action={
        canEdit && (
          <FormButton
            look="link"
            label="Write minutes"
            to={['MinutesForm', {meeting}]}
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
      {canPrepare && (
        <PrepareMinutesCard meetingId={id} signingTerms={signingTerms} />
      )}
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
