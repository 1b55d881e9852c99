import {MAX_PAGE_SIZE} from '@hallkeep/contract';
import type {Page, Route} from '@hallkeep/contract';
import {callServer} from '../callServer';
import {useAppDispatch} from '../hooks';
import {useWorkspaceId} from './routeInput';
import type {RouteInput} from './routeInput';
import type {ItemOf, ListRoute} from './useList';

/** Returns a function that fetches every page of a list, bypassing the cache. */
export function useFetchAll<R extends ListRoute>(route: R) {
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspaceId();
  return async (input: RouteInput<R> & {query?: object}) => {
    const items: ItemOf<R>[] = [];
    let cursor: string | undefined;
    do {
      const query = {...input.query, limit: MAX_PAGE_SIZE, cursor};
      const request = {workspaceId, ...input, query};
      const reply: unknown = await dispatch(
        callServer(api => api.call<Route>(route, request)),
      );
      const page = reply as Page<ItemOf<R>>;
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  };
}
