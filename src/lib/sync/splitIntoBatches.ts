interface BatchLimits<Item> {
  maximumCount?: number;
  maximumSize?: number;
  measureSize?: (item: Item) => number;
}

/** Splits `items` in order. An item above `maximumSize` gets a batch of its own. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  { maximumCount = Infinity, maximumSize = Infinity, measureSize = () => 0 }: BatchLimits<Item>,
): Item[][] {
  const batches: Item[][] = [];
  let batchSize = 0;
  for (const item of items) {
    const size = measureSize(item);
    const batch = batches.at(-1);
    if (batch && batch.length < maximumCount && batchSize + size <= maximumSize) {
      batch.push(item);
      batchSize += size;
    } else {
      batches.push([item]);
      batchSize = size;
    }
  }
  return batches;
}
