import type {Overview} from '@hallkeep/contract';
import {needs} from '../../constants/dashboard/needs';
import {useOpen} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {RowCard, Section} from '../common';

export function NeedsSection({overview}: {overview: Overview}) {
  const open = useOpen();
  const workspace = useWorkspace();
  const pressing = needs.filter(
    ({count, permission}) => overview[count] && workspace.can(permission),
  );
  return (
    <Section title="Needs you today">
      {pressing.map(({count, icon, tone, title, detail, to}) => (
        <RowCard
          key={count}
          icon={icon}
          tone={tone}
          title={title(Number(overview[count]))}
          details={[detail(overview, workspace)]}
          onPress={() => open(to)}
        />
      ))}
      {pressing.length === 0 && (
        <RowCard icon="check" tone="green" title="Nothing is waiting" />
      )}
    </Section>
  );
}
