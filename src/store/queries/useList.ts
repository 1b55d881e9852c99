import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import type {Page, ReplyOf, Route} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import type {Failure} from '../../api/ApiError';
import {useAppDispatch} from '../hooks';
import {fetchPage} from './fetchPage';
import {chainPages, mergePages, nextPageToFetch} from './pageChain';
import type {FetchedPage, PageRange} from './pageChain';
import {useWorkspaceId} from './routeInput';
import type {RouteInput} from './routeInput';
import {useRead, useUpdatedAt} from './useRead';
import type {Reading} from './useRead';

const ROWS_AHEAD = 20;

export type ListRoute = Route & {method: 'GET'};

export type ItemOf<R extends ListRoute> =
  ReplyOf<R> extends Page<infer Item extends {id: string}> ? Item : never;

export interface Listing<Item> extends Reading<Item[]> {
  /** The end of the loaded rows is near, and the next page is requested. */
  isLoadingMore?: boolean;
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
  const needsLaterPages = scroll.inView[1] > 0;
  const round = useUpdatedAt(needsLaterPages ? first : undefined);
  const {index, cursor} = nextPageToFetch(pages, scroll.inView, round);

  const fetchNextPage = useEffectEvent(async () => {
    const page = await dispatch(
      fetchPage<Item>(route, {workspaceId, ...input}, {cursor}),
    );
    return {...page, cursor, round};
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
    fetchNextPage().then(settle, error => settle(undefined, failureOf(error)));
    return () => {
      isWanted = false;
    };
  }, [list, index, cursor, round]);

  const {items, pageIndexes} = useMemo(() => mergePages(pages), [pages]);
  const hasMore = Boolean(pages.at(-1)?.nextCursor);
  const lastPageIndex = hasMore ? pages.length : pages.length - 1;
  return {
    ...first,
    data: first.data && items,
    failure: first.failure ?? (index ? scroll.failure : undefined),
    isLoadingMore: index === pages.length,
    showRows(firstRow, lastRow) {
      const from = pageIndexes[firstRow] ?? 0;
      const to = pageIndexes[lastRow + ROWS_AHEAD] ?? lastPageIndex;
      setScroll(now =>
        now.inView[0] === from && now.inView[1] === to
          ? now
          : {...now, inView: [from, to]},
      );
    },
  };
}
