import {View} from 'react-native';
import {personNouns, routes} from '@hallkeep/contract';
import {IconButton, Notice} from '../../components/common';
import {MessageCard} from '../../components/messages/MessageCard';
import {MessageComposer} from '../../components/messages/MessageComposer';
import {useMarkThreadRead} from '../../components/messages/useMarkThreadRead';
import {Page, PagedList} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useList, useRead} from '../../store/queries';

export function ThreadScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const stack = useStack();
  const {name, module, can} = useWorkspace();
  const isOffice = can('messages:work');
  const threadReading = useRead(routes.getThread, {id});
  const messages = useList(routes.listMessages, {id});
  useMarkThreadRead(threadReading, messages.data?.[0]?.id);
  const thread = threadReading.data;

  return (
    <Page
      title={isOffice ? (thread?.personName ?? 'Messages') : name}
      reading={messages}
      actions={
        isOffice && (
          <IconButton
            icon="account-outline"
            label={`Open ${personNouns[module]}`}
            onPress={() => stack.navigate('Person', {id})}
          />
        )
      }>
      {thread?.reachable === false && (
        <View className="px-4 pb-2">
          <Notice
            tone="yellow"
            message="With no e-mail address and no account, they cannot read this yet."
          />
        </View>
      )}
      <PagedList
        inverted
        listing={messages}
        Card={MessageCard}
        empty={{
          icon: 'forum',
          title: 'No messages yet',
          message:
            isOffice && thread?.email
              ? `What you write is also mailed to ${thread.email}.`
              : 'Write the first one below.',
        }}
      />
      {thread && <MessageComposer personId={id} />}
    </Page>
  );
}
