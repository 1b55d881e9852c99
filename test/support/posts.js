export const buildPost = fields => ({
  kind: 'wall',
  title: 'Garden day',
  body: 'Bring gloves.',
  status: 'published',
  ...fields,
});

export const createPostAs = (user, fields) =>
  user.post('/posts', buildPost(fields));

export const createActivityAs = (user, fields) =>
  createPostAs(user, {kind: 'event', ...fields});

export const updatePostAs = (user, {id, version}, changes) =>
  user.patch(`/posts/${id}`, {version, ...changes});

export const registerAs = (user, activity, personId) =>
  user.post(`/posts/${activity.id}/registrations`, {personId});
