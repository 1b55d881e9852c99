const BATCH_SIZE = 2500;

/** A JSON array of `Item`. The property exists only to carry the type. */
export type JsonBatch<Item> = string & {readonly itemType?: Item};

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from(
    {length: Math.ceil(items.length / BATCH_SIZE)},
    (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

export const serializeBatches = <Item>(
  items: Iterable<Item>,
): JsonBatch<Item>[] =>
  splitIntoBatches([...items]).map(batch => JSON.stringify(batch));

export const parseBatch = <Item>(batch: JsonBatch<Item>) =>
  JSON.parse(batch) as Item[];
