import {parseBatch, serializeBatches} from '../batches';
import type {BatchedPlan, SerializedRequest} from '../types';
import {planImport} from './planImport';

/** Passing 100,000 objects between threads would block the main one, so they go as JSON. */
export async function planImportInBatches({
  existing,
  ...request
}: SerializedRequest): Promise<BatchedPlan> {
  const {preview, problems, changes} = await planImport({
    ...request,
    existing: {
      units: parseBatch(existing.units),
      people: parseBatch(existing.people),
      items: parseBatch(existing.items),
      invoices: parseBatch(existing.invoices),
    },
  });
  const entries = Object.entries<Iterable<unknown>>({...changes}).map(
    ([name, items]) => [name, serializeBatches(items)],
  );
  return {
    preview,
    problems: serializeBatches(problems),
    changes: Object.fromEntries(entries) as BatchedPlan['changes'],
  };
}
