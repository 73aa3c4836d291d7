interface BatchRules<Item, Result> {
  /** Gives one result for each item, in order. */
  run(items: Item[]): Promise<Result[]>;
  /** How many batches may run at once. */
  lanes: number;
  /** The most that a batch may weigh. An item weighs 1 unless `weightOf` says otherwise. */
  capacity: number;
  weightOf?(item: Item): number;
  /** Items with one key never run together, and keep their order. */
  keyOf?(item: Item): string;
}

interface Waiting<Item, Result> {
  item: Item;
  key: string | undefined;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Serves concurrent calls with one query. Nothing waits on a timer: a batch is whatever came
 * in the same turn of the event loop, or while the lanes were busy.
 */
export function batched<Item, Result>({
  run,
  lanes,
  capacity,
  weightOf,
  keyOf,
}: BatchRules<Item, Result>): (item: Item) => Promise<Result> {
  let waiting: Waiting<Item, Result>[] = [];
  let freeLanes = lanes;
  let scheduled = false;
  const busyKeys = new Set<string | undefined>();

  function takeBatch(): Waiting<Item, Result>[] {
    const batch: typeof waiting = [];
    const left: typeof waiting = [];
    let weight = 0;
    for (const entry of waiting) {
      if (weight >= capacity || busyKeys.has(entry.key)) {
        left.push(entry);
        continue;
      }
      if (entry.key !== undefined) busyKeys.add(entry.key);
      weight += weightOf?.(entry.item) ?? 1;
      batch.push(entry);
    }
    waiting = left;
    return batch;
  }

  async function runNext(): Promise<void> {
    scheduled = false;
    const batch = takeBatch();
    if (batch.length === 0) return;
    freeLanes -= 1;
    schedule();
    try {
      const results = await run(batch.map(({ item }) => item));
      for (const [index, { resolve }] of batch.entries())
        resolve(results[index] as Result);
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    for (const { key } of batch) busyKeys.delete(key);
    freeLanes += 1;
    schedule();
  }

  function schedule(): void {
    if (scheduled || freeLanes === 0 || waiting.length === 0) return;
    scheduled = true;
    setImmediate(runNext);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, key: keyOf?.(item), resolve, reject });
      schedule();
    });
}
