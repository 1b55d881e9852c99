import type {InferType} from 'yup';
import {W, is} from '../wire';
import type {RouteTable} from '../wire';

const bookCheckResult = is.shape({
  name: is.text,
  title: is.text,
  checkedCount: is.integer,
  differenceCount: is.integer,
  /** The first differences. Money is in minor units. */
  differences: is.listOf(
    is.shape({
      entityId: is.id.nullable(),
      recorded: is.integer,
      expected: is.integer,
      message: is.text,
    }),
  ),
});
export type BookCheckResult = InferType<typeof bookCheckResult>;

const booksReport = is.shape({
  balanced: is.flag,
  checks: is.listOf(bookCheckResult),
});
export type BooksReport = InferType<typeof booksReport>;

export const booksRoutes = {
  checkBooks: {
    method: 'GET',
    path: `${W}/audit/books`,
    summary: 'Check the books against their records',
    access: 'audit:read',
    reply: booksReport,
  },
} as const satisfies RouteTable;
