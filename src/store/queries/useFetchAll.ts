import {MAX_PAGE_SIZE} from '@hallkeep/contract';
import type {Page} from '@hallkeep/contract';
import {useAppDispatch} from '../hooks';
import {fetchPage} from './fetchPage';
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
      const page: Page<ItemOf<R>> = await dispatch(
        fetchPage<ItemOf<R>>(
          route,
          {workspaceId, ...input},
          {cursor, limit: MAX_PAGE_SIZE},
        ),
      );
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  };
}
