import {serializeBatches} from '../batches';
import type {BatchedPlan, ImportRequest} from '../types';
import {planImport} from './planImport';

/** Receiving 100,000 objects at once would block the main thread, so they are sent as JSON. */
export async function planImportInBatches(
  request: ImportRequest,
): Promise<BatchedPlan> {
  const {preview, problems, changes} = await planImport(request);
  const entries = Object.entries<Iterable<unknown>>({...changes}).map(
    ([name, items]) => [name, serializeBatches(items)],
  );
  return {
    preview,
    problems: serializeBatches(problems),
    changes: Object.fromEntries(entries) as BatchedPlan['changes'],
  };
}
