import {imageUrlField} from '../images';
import {W, changesTo, field, filter, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {
  mailAudiences,
  postDetailRecord,
  postKinds,
  postRecord,
  postStatuses,
} from './records';

const MAX_MAIL_UNITS = 5000;

const postFields = {
  kind: field.oneOf(postKinds),
  title: field.text(160),
  body: field.text(10_000),
  eventAt: field.instant.notRequired(),
  venue: field.text(160).notRequired(),
  capacity: field.integer(1, 1_000_000).notRequired(),
  regDeadline: field.instant.notRequired(),
  imageUrl: imageUrlField.notRequired(),
  status: field.oneOf(postStatuses).optional(),
  mailAudience: field.oneOf(mailAudiences).optional(),
  mailUnitIds: field.listOf(field.id, MAX_MAIL_UNITS).optional(),
};

export const postRoutes = {
  listPosts: {
    method: 'GET',
    path: `${W}/posts`,
    summary: 'List posts, newest first; `when` lists events by date',
    access: 'posts:readOwn',
    topics: ['posts', 'wall', 'activities'],
    query: listQuery({
      kind: filter.oneOf(postKinds),
      status: filter.oneOf(postStatuses),
      when: filter.oneOf(['upcoming', 'past']),
      /** Only events that the caller's linked person is registered for. */
      registered: filter.flag,
      archived: filter.flag,
    }),
    reply: pageOf(postRecord),
  },
  getPost: {
    method: 'GET',
    path: `${W}/posts/:id`,
    summary: 'Read a post',
    access: 'posts:readOwn',
    topics: ['posts', 'wall', 'activities', 'mail'],
    reply: postDetailRecord,
  },
  createPost: {
    method: 'POST',
    path: `${W}/posts`,
    summary: 'Write a post; publishing an announcement mails its audience',
    access: 'posts:work',
    topics: ['posts'],
    body: field.shape(postFields),
    reply: postDetailRecord,
  },
  updatePost: {
    method: 'PATCH',
    path: `${W}/posts/:id`,
    summary: 'Change, publish or archive a post',
    access: 'posts:work',
    topics: ['posts'],
    body: changesTo({...postFields, archived: field.flag}),
    reply: postDetailRecord,
  },
  deletePost: {
    method: 'DELETE',
    path: `${W}/posts/:id`,
    summary: 'Delete a draft that was never published',
    access: 'posts:work',
    topics: ['posts'],
  },
} as const satisfies RouteTable;
