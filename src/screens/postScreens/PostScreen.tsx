import {routes} from '@hallkeep/contract';
import {SignUpSection} from '../../components/activities/SignUpSection';
import {Card, StoredImage} from '../../components/common';
import {RecordPage} from '../../components/pages';
import {DeliverySection} from '../../components/posts/DeliverySection';
import {PostActions} from '../../components/posts/PostActions';
import {PostContent} from '../../components/posts/PostContent';
import {getPostKindLabel} from '../../constants/posts';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

export function PostScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const {module, can} = useWorkspace();
  const reading = useRead(routes.getPost, route.params);
  const canEdit = can('posts:work');
  return (
    <RecordPage
      title={
        reading.data ? getPostKindLabel(reading.data.kind, module) : 'Post'
      }
      reading={reading}
      onEdit={canEdit && (post => stack.navigate('PostForm', {post}))}>
      {post => (
        <>
          <Card className="">
            {post.imageUrl !== null && (
              <StoredImage
                url={post.imageUrl}
                label={`Picture for ${post.title}`}
                resizeMode="contain"
                className="aspect-[3/2] w-full rounded-t-card"
              />
            )}
            <PostContent post={post} />
          </Card>
          {post.kind === 'event' && can('activities:readOwn') && (
            <SignUpSection activity={post} />
          )}
          <DeliverySection post={post} />
          {canEdit && <PostActions post={post} />}
        </>
      )}
    </RecordPage>
  );
}
