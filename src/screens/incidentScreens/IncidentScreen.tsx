import {View} from 'react-native';
import {routes} from '@hallkeep/contract';
import {Card, Facts, Section, StatusPill, Text} from '../../components/common';
import {CommentsSection} from '../../components/incidents/CommentsSection';
import {IncidentActions} from '../../components/incidents/IncidentActions';
import {incidentPills} from '../../components/incidents/incidentPills';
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
          <Card>
            <View className="flex-row items-center justify-between gap-2">
              <Text size={14} tone="muted" className="flex-1">
                #{incident.number} · {incident.unitLabel ?? 'Common area'}
              </Text>
              <StatusPill {...incidentPills[incident.status]} />
            </View>
            <Text role="heading" size={18} weight="bold">
              {incident.title}
            </Text>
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
          </Card>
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
