import type {Route} from '@hallkeep/contract';

/** Keeps the fields of `row` that the route's reply declares. */
export function stripUndeclaredFields({reply}: Route, row: object) {
  const declared = typeof reply === 'object' ? reply.fields : {};
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => name in declared),
  );
}
