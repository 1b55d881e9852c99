import {useState} from 'react';
import {personNouns, routes} from '@hallkeep/contract';
import {RecordSheet, personSource} from '../../components/fields';
import {ThreadCard} from '../../components/messages/ThreadCard';
import {ListPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function ThreadListScreen({
  route,
}: ScreenProps<{unread: true} | undefined>) {
  const stack = useStack();
  const {module} = useWorkspace();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <ListPage
        title="Messages"
        route={routes.listThreads}
        searchHint="Name, phone or e-mail"
        filters={[{label: 'All'}, {label: 'Unread', query: {unread: true}}]}
        startOn={route.params}
        Card={ThreadCard}
        add={{label: 'Write a message', onPress: () => setPicking(true)}}
        empty={{
          icon: 'forum',
          title: 'No messages yet',
          message: `Each ${personNouns[module]} has one conversation with the office.`,
        }}
      />
      {isPicking && (
        <RecordSheet
          {...personSource}
          title="Write to"
          onPick={({id}) => stack.navigate('Thread', {id})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
