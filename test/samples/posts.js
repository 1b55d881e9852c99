import {
  buildPost,
  createActivityAs,
  createPostAs,
  registerAs,
} from '../support/posts';

export const listPosts = () => ({query: {q: 'garden'}});

export const createPost = () => ({body: buildPost()});

export async function getPost({owner}) {
  const {id} = await createActivityAs(owner);
  return {id};
}

export const updatePost = async office => ({
  ...(await getPost(office)),
  body: {version: 1, venue: 'Main hall'},
});

export async function deletePost({owner}) {
  const {id} = await createPostAs(owner, {status: 'draft'});
  return {id};
}

export const listRegistrations = office => getPost(office);

export const listPersonRegistrations = (_, caller) => ({id: caller.personId});

export const createRegistration = async (office, {personId}) => ({
  ...(await getPost(office)),
  body: {personId},
});

export async function getRegistration({owner}, {personId}) {
  const activity = await createActivityAs(owner);
  const registration = await registerAs(owner, activity, personId);
  return {id: activity.id, registrationId: registration.id};
}

export const updateRegistration = async (office, caller) => ({
  ...(await getRegistration(office, caller)),
  body: {version: 1, status: 'cancelled'},
});
