import {countOf, routes} from '@hallkeep/contract';
import type {PostDetail, PostStatus} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton, ArchiveButton, DeleteButton} from '../common';

const mailConfirmation = {
  title: 'Publish and mail this?',
  message: 'Mail cannot be called back once it is sent.',
};

export function PostActions({post}: {post: PostDetail}) {
  const {id, version, status, archived, registeredCount} = post;
  const updatePost = useWrite(routes.updatePost);
  const deletePost = useWrite(routes.deletePost);
  const setStatus = (nextStatus: PostStatus) =>
    updatePost({id, body: {version, status: nextStatus}});
  const sendsMail =
    post.kind === 'announcement' && post.mailAudience !== 'nobody';

  return (
    <>
      {status === 'draft' && !archived && (
        <ActionButton
          label={sendsMail ? 'Publish and mail' : 'Publish'}
          confirm={sendsMail ? mailConfirmation : undefined}
          done="Published"
          onPress={() => setStatus('published')}
        />
      )}
      {status === 'published' && !archived && registeredCount === 0 && (
        <ActionButton
          label="Unpublish"
          look="outline"
          done="Kept as a draft"
          onPress={() => setStatus('draft')}
        />
      )}
      {post.publishedAt || archived ? (
        <ArchiveButton
          record={post}
          update={updatePost}
          effect={
            registeredCount > 0
              ? `It leaves the wall. If it is still to come, the ${countOf(registeredCount, 'member')} who signed up will be told that it is called off.`
              : 'It leaves the wall. You can restore it later.'
          }
        />
      ) : (
        <DeleteButton
          label="Delete draft"
          confirm={{
            title: 'Delete this draft?',
            message: 'It cannot be restored.',
          }}
          done="Draft deleted"
          onDelete={() => deletePost({id})}
        />
      )}
    </>
  );
}
