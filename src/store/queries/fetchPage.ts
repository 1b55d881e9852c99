import type {Page, Route} from '@hallkeep/contract';
import {callServer} from '../callServer';

/** A thunk that fetches the page of a list at `cursor`, bypassing the cache. */
export const fetchPage = <Item>(
  route: Route,
  input: {query?: object},
  paging: {cursor?: string; limit?: number},
) =>
  callServer(async api => {
    const request = {...input, query: {...input.query, ...paging}};
    const page: unknown = await api.call(route, request);
    return page as Page<Item>;
  });
