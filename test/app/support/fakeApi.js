import {routes} from '@hallkeep/contract';
import {ApiError, unreachable} from '../../../src/api/ApiError';
import {example} from './examples';

/** An `Api` in memory. It stores replies and scripts failures, and knows no rule. */
export function createFakeApi() {
  const replies = new Map();
  const failures = new Map();
  const listeners = new Set();
  const calls = [];

  const api = {
    isDown: false,
    /** The inputs that a route has been called with. */
    callsTo: route =>
      calls.filter(call => call.route === route).map(({input}) => input),
    /** Fields for a route's reply, or a function of the input that gives them. */
    answer: (route, fields) => replies.set(route, fields),
    store(listRoute, records) {
      const {innerType} = listRoute.reply.fields.items;
      const items = records.map((fields, id) =>
        example(innerType, {id: String(id), ...fields}),
      );
      api.answer(listRoute, {items});
    },
    failOnce: (route, failure) => failures.set(route, failure),
    announce: (...topics) => listeners.forEach(each => each.onChange(topics)),

    async call(route, input) {
      if (api.isDown) {
        throw unreachable();
      }
      calls.push({route, input});
      const failure = failures.get(route);
      if (failures.delete(route)) {
        throw new ApiError(failure);
      }
      const stored = replies.get(route);
      const fields =
        typeof stored === 'function' ? await stored(input) : stored;
      const isPage = route.reply?.fields?.nextCursor;
      return route.reply?.fields
        ? example(route.reply, {...(isPage && {nextCursor: null}), ...fields})
        : fields;
    },
    download: (route, input) => api.call(route, input).then(() => true),
    getAuthorizedSource: jest.fn(async uri => ({uri, headers: {}})),
    listen(_, listener) {
      listeners.add(listener);
      listener.onReady();
      return () => listeners.delete(listener);
    },
    signIn: async (email, code) =>
      (await api.call(routes.verifyCode, {body: {email, code}})).user,
    async signOut() {},
  };
  return api;
}
