import {routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {announcementLetter} from './mailAnnouncement';
import {postDetails} from './postDetails';
import {listPosts, posts} from './queries';
import {createPost, updatePost} from './savePost';

export const postsDomain: Domain = {
  jobs: [announcementLetter],
  constraints: {
    deadline_before_event: {
      field: 'regDeadline',
      message: 'Sign-up must close before the activity starts.',
    },
  },
  handlers: [
    handle(routes.listPosts, (scope, {query}) => listPosts(scope, query)),

    handle(routes.getPost, (scope, {id}) =>
      isMember(scope) ? posts.get(scope, id) : postDetails.get(scope, id),
    ),

    handle(routes.createPost, (tx, {body}) => createPost(tx, body)),

    handle(routes.updatePost, (tx, {id, body}) => updatePost(tx, id, body)),

    handle(routes.deletePost, async (tx, {id}) => {
      const post = await posts.lock(tx, id);
      if (post.publishedAt) {
        throw refused('This has been published. Archive it instead.');
      }
      await posts.remove(tx, id);
    }),
  ],
};
