import {changedFields, describeEntry} from '@hallkeep/contract';
import type {AuditEntry} from '@hallkeep/contract';
import {Card, Facts, Section, Text} from '../../components/common';
import {ScrollPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function AuditEntryScreen({route}: ScreenProps<{entry: AuditEntry}>) {
  const {entry} = route.params;
  const workspace = useWorkspace();
  const fields = changedFields(entry, workspace);
  const isChange = entry.before && entry.after;
  return (
    <ScrollPage title="Audit entry">
      <Card>
        <Text size={18} weight="bold">
          {describeEntry(entry, workspace)}
        </Text>
        <Facts
          of={{
            When: workspace.instant(entry.at),
            Device: entry.deviceId,
            'IP address': entry.ip,
          }}
        />
      </Card>
      {fields.length > 0 && (
        <Section title={isChange ? 'What changed' : 'Details'}>
          {isChange ? (
            fields.map(({label, before, after}) => (
              <Card key={label} className="gap-1 p-4">
                <Text weight="bold">{label}</Text>
                <Facts of={{Before: before, After: after}} />
              </Card>
            ))
          ) : (
            <Card>
              <Facts
                of={Object.fromEntries(
                  fields.map(({label, before, after}) => [
                    label,
                    after ?? before,
                  ]),
                )}
              />
            </Card>
          )}
        </Section>
      )}
    </ScrollPage>
  );
}
