import type {Page, PageRequest} from '@hallkeep/contract';

export const EXPORT_PAGE_SIZE = 1000;

/** Yields the items of each page. A slow consumer holds no database connection. */
export async function* iteratePages<Item>(
  readPage: (request: PageRequest) => Promise<Page<Item>>,
) {
  let cursor: string | undefined;
  do {
    const page = await readPage({limit: EXPORT_PAGE_SIZE, cursor});
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
