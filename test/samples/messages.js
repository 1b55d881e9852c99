const body = {text: 'A parcel is waiting at the office.'};

export const listThreads = () => ({});

export const getThread = (_, caller) => ({id: caller.personId});

export const listMessages = getThread;

export const sendMessage = (_, caller) => ({id: caller.personId, body});

export async function markThreadRead({owner}, {personId}) {
  const message = await owner.post(`/threads/${personId}/messages`, body);
  return {id: personId, body: {messageId: message.id}};
}
