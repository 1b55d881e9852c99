import {routes} from '@hallkeep/contract';
import {IconButton} from '../components/common';
import {ListPage} from '../components/pages';
import {PostCard} from '../components/posts/PostCard';
import {postIcons, postLabels} from '../constants/posts';
import {useStack} from '../navigator/navigation';
import {useWorkspace} from '../providers/workspaceContext';
import {useRead} from '../store/queries';

export function WallScreen() {
  const stack = useStack();
  const {name, module, personId} = useWorkspace();
  const thread = useRead(
    routes.getThread,
    personId ? {id: personId} : null,
  ).data;

  const messagesButton = thread && (
    <IconButton
      icon={thread.unreadCount ? 'message-badge' : 'message-outline'}
      tone={thread.unreadCount ? 'purple' : 'ink'}
      label={`Messages, ${thread.unreadCount} unread`}
      onPress={() => stack.navigate('Thread', {id: thread.id})}
    />
  );
  return (
    <ListPage
      title="Wall"
      route={routes.listPosts}
      searchHint="Title or venue"
      filters={[
        {label: 'All'},
        {label: 'Announcements', query: {kind: 'announcement'}},
        {label: postLabels[module].events, query: {kind: 'event'}},
      ]}
      renderActions={() => messagesButton}
      Card={PostCard}
      initialRowCount={4}
      empty={{
        icon: postIcons.wall,
        title: 'Nothing posted yet',
        message: `News from ${name} appears here.`,
      }}
    />
  );
}
