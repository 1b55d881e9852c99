import {routes} from '@hallkeep/contract';
import {Card, Facts, RowCard, Section, Text} from '../../components/common';
import {CommentsSection} from '../../components/incidents/CommentsSection';
import {IncidentActions} from '../../components/incidents/IncidentActions';
import {
  formatIncidentTitle,
  incidentPills,
} from '../../components/incidents/incidentDisplay';
import {IncidentProgress} from '../../components/incidents/IncidentProgress';
import {LocationPreview} from '../../components/incidents/LocationPreview';
import {PhotosSection} from '../../components/incidents/PhotosSection';
import {RecordPage} from '../../components/pages';
import {ResidentLinkCards} from '../../components/units/ResidentLinkCards';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

export function IncidentScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const {can, instant} = useWorkspace();
  const reading = useRead(routes.getIncident, route.params);
  const canEdit = can('incidents:work') && reading.data?.status !== 'closed';
  return (
    <RecordPage
      title="Incident"
      reading={reading}
      onEdit={
        canEdit && (incident => stack.navigate('IncidentForm', {incident}))
      }
      footer={
        canEdit && reading.data && <IncidentActions incident={reading.data} />
      }>
      {incident => (
        <>
          <RowCard
            title={formatIncidentTitle(incident)}
            details={[incident.unitLabel ?? 'Common area']}
            status={incidentPills[incident.status]}>
            <IncidentProgress status={incident.status} />
            <Text selectable>{incident.description}</Text>
            <Facts
              of={{
                Reported: instant(incident.createdAt),
                'Reported by': incident.reporterName,
                'Assigned to': incident.assigneeName,
                Resolved: incident.resolvedAt && instant(incident.resolvedAt),
              }}
            />
          </RowCard>
          <ResidentLinkCards record={incident} />
          {incident.photoUrls.length > 0 && (
            <PhotosSection urls={incident.photoUrls} />
          )}
          {incident.location && (
            <Section title="Location">
              <Card>
                <LocationPreview {...incident.location} />
              </Card>
            </Section>
          )}
          <CommentsSection incident={incident} canComment={canEdit} />
        </>
      )}
    </RecordPage>
  );
}
