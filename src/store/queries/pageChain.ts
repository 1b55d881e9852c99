import type {Page} from '@hallkeep/contract';

export interface FetchedPage<Item> extends Page<Item> {
  cursor?: string;
  /** When the first page was fetched, as of this page's own fetch. */
  round?: number;
}

export type PageRange = [first: number, last: number];

/** The pages in order, up to the first that ends the list. */
export function chainPages<Item>(
  first: Page<Item> | undefined,
  later: FetchedPage<Item>[],
): FetchedPage<Item>[] {
  const pages = first ? [first, ...later] : [];
  const end = pages.findIndex(page => !page.nextCursor);
  return end < 0 ? pages : pages.slice(0, end + 1);
}

/** The first page in view that is missing, old, or no longer follows its neighbour. */
export function nextPageToFetch(
  pages: FetchedPage<unknown>[],
  [from, to]: PageRange,
  round?: number,
): {index?: number; cursor?: string} {
  for (let index = Math.max(from, 1); index <= to; index++) {
    const cursor = pages[index - 1]?.nextCursor;
    const page = pages[index];
    if (cursor && (page?.cursor !== cursor || page.round !== round)) {
      return {index, cursor};
    }
  }
  return {};
}

/** The rows of `pages` with the page index of each. A row that moved can be on two pages, and is listed once. */
export function mergePages<Item extends {id: string}>(pages: Page<Item>[]) {
  const seenIds = new Set<string>();
  const items: Item[] = [];
  const pageIndexes: number[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    for (const item of page.items) {
      if (!seenIds.has(item.id)) {
        seenIds.add(item.id);
        items.push(item);
        pageIndexes.push(pageIndex);
      }
    }
  }
  return {items, pageIndexes};
}
