import {personNouns, routes} from '@hallkeep/contract';
import {ListPage} from '../../components/pages';
import {PostCard} from '../../components/posts/PostCard';
import {postIcons, postLabels} from '../../constants/posts';
import {useStack} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';

export function PostListScreen() {
  const stack = useStack();
  const {module} = useWorkspace();
  const kind = module === 'property' ? 'announcement' : 'wall';
  return (
    <ListPage
      title={postLabels[module].list}
      route={routes.listPosts}
      searchHint="Title or venue"
      filters={[
        {label: 'All'},
        {label: 'Drafts', query: {status: 'draft'}},
        {label: 'Announcements', query: {kind: 'announcement'}},
        {label: postLabels[module].events, query: {kind: 'event'}},
        {label: 'Wall posts', query: {kind: 'wall'}},
        {label: 'Archived', query: {archived: true}},
      ]}
      Card={PostCard}
      initialRowCount={4}
      add={{
        label: 'Write a post',
        onPress: () => stack.navigate('PostForm', {kind}),
      }}
      empty={{
        icon: postIcons[kind],
        title: 'Nothing posted yet',
        message: `Share news with your ${personNouns[module]}s, on the wall and by mail.`,
      }}
    />
  );
}
