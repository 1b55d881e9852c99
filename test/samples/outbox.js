import {invite} from './workspaces';

export const listUnsentMails = () => ({query: {status: 'failing'}});

export const retryAllMails = () => ({});

export async function retryMail({owner}) {
  const {email} = await owner.post('/memberships', invite().body);
  const [{id}] = await owner.list('/mails', {q: email});
  return {id};
}

export const cancelMail = retryMail;
