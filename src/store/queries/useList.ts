import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {PAGE_SIZE} from '@hallkeep/contract';
import type {Page, ReplyOf, Route} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import type {Failure} from '../../api/ApiError';
import {callServer} from '../callServer';
import {useAppDispatch} from '../hooks';
import {chainPages, nextPageToFetch, uniqueItems} from './pageChain';
import type {FetchedPage, PageRange} from './pageChain';
import {useWorkspaceId} from './routeInput';
import type {RouteInput} from './routeInput';
import {useRead} from './useRead';
import type {Reading} from './useRead';

const ROWS_AHEAD = 20;

export type ListRoute = Route & {method: 'GET'};

export type ItemOf<R extends ListRoute> =
  ReplyOf<R> extends Page<infer Item extends {id: string}> ? Item : never;

export interface Listing<Item> extends Reading<Item[]> {
  hasMore?: boolean;
  /** Says which rows are in view, so that their pages are loaded and kept fresh. */
  showRows?(first: number, last: number): void;
}

interface Scroll<Item> {
  list: string;
  later: FetchedPage<Item>[];
  inView: PageRange;
  failure?: Failure;
}

/** A paged list. After a change it fetches the first page and those in view. */
export function useList<R extends ListRoute>(
  route: R,
  input: RouteInput<R> & {query?: object},
): Listing<ItemOf<R>> {
  type Item = ItemOf<R>;
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspaceId();
  const first = useRead(route, input) as Reading<Page<Item>>;
  const round = first.updatedAt;

  const list = JSON.stringify([route.path, input]);
  const atTop: Scroll<Item> = {list, later: [], inView: [0, 0]};
  const [scroll, setScroll] = useState(atTop);
  if (scroll.list !== list) {
    setScroll(atTop);
  }

  const pages = useMemo(
    () => chainPages(first.data, scroll.later),
    [first.data, scroll.later],
  );
  const {index, cursor} = nextPageToFetch(pages, scroll.inView, round);

  const fetchPage = useEffectEvent(async () => {
    const request = {workspaceId, ...input, query: {...input.query, cursor}};
    const page: unknown = await dispatch(
      callServer(api => api.call<Route>(route, request)),
    );
    return {...(page as Page<Item>), cursor, round};
  });

  useEffect(() => {
    if (!index) {
      return;
    }
    let isWanted = true;
    const settle = (page?: FetchedPage<Item>, failure?: Failure) =>
      isWanted &&
      setScroll(now => ({
        ...now,
        failure,
        later: page
          ? Object.assign([...now.later], {[index - 1]: page})
          : now.later,
      }));
    fetchPage().then(settle, error => settle(undefined, failureOf(error)));
    return () => {
      isWanted = false;
    };
  }, [list, index, cursor, round]);

  return {
    ...first,
    data: useMemo(() => (pages[0] ? uniqueItems(pages) : undefined), [pages]),
    failure: first.failure ?? (index ? scroll.failure : undefined),
    hasMore: Boolean(pages.at(-1)?.nextCursor),
    showRows(firstRow, lastRow) {
      const from = Math.floor(firstRow / PAGE_SIZE);
      const to = Math.floor((lastRow + ROWS_AHEAD) / PAGE_SIZE);
      setScroll(now =>
        now.inView[0] === from && now.inView[1] === to
          ? now
          : {...now, inView: [from, to]},
      );
    },
  };
}
