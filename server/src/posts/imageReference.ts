import type {ImageReference} from '../images/ImageReference';
import {posts} from './queries';

export const postImageReference: ImageReference = {
  permission: 'posts:readOwn',
  table: 'posts',
  column: 'imageId',
  selectReadableRows: posts.select,
};
