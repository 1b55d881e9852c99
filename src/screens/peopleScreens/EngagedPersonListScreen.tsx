import {routes} from '@hallkeep/contract';
import {Text} from '../../components/common';
import {ListPage} from '../../components/pages';
import {PersonCard} from '../../components/people/PersonCard';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function EngagedPersonListScreen({
  route,
}: ScreenProps<{from: string; to: string}>) {
  const {day, module} = useWorkspace();
  return (
    <ListPage
      title={module === 'business' ? 'Engaged customers' : 'Took part'}
      route={routes.listEngagedPeople}
      input={{query: route.params}}
      searchHint="Name, phone or e-mail"
      summary={
        <Text size={14} tone="muted">
          Since {day(route.params.from)}
        </Text>
      }
      Card={PersonCard}
      empty={{
        icon: 'hand-wave',
        title: 'Nobody in this period',
        message: 'Choose a longer period on the dashboard.',
      }}
    />
  );
}
