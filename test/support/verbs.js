/** `get('/units')`, `post('/units', body, {headers, file})` and so on, under a prefix. */
export function verbsOf(client, prefix = '') {
  const withBody = method => (path, body, sent) =>
    client.send(method, prefix + path, {body, ...sent});
  const get = (path, query) => client.send('GET', prefix + path, {query});
  return {
    client,
    email: client.email,
    userId: client.user?.id,
    get,
    list: async (path, query) => (await get(path, query)).items,
    post: withBody('POST'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
    /** The whole response, whatever its status. */
    raw: async (method, path, sent) =>
      (await client.signIn()).inject(method, prefix + path, sent),
  };
}
