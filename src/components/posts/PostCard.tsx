import type {Post} from '@hallkeep/contract';
import {useStack} from '../../navigator/navigation';
import {Card, StoredImage, Touchable} from '../common';
import {PostContent} from './PostContent';

export function PostCard({item}: {item: Post}) {
  const stack = useStack();
  const openPost = () => stack.navigate('Post', {id: item.id});
  return (
    <Card className="">
      {item.imageUrl !== null && (
        <StoredImage
          url={item.imageUrl}
          label={`Picture for ${item.title}`}
          className="h-40 w-full rounded-t-card"
          onPress={openPost}
        />
      )}
      <Touchable onPress={openPost}>
        <PostContent isPreview post={item} />
      </Touchable>
    </Card>
  );
}
