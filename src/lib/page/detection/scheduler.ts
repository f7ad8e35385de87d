const TIME_SLICE_MS = 20;

/** Runs long loops in time slices, between which the event loop handles input and rendering. */
export interface Scheduler {
  /** Calls `step` with each index from 0 to `count - 1`. */
  repeat(count: number, step: (index: number) => void): Promise<void>;
  map<Item, Result>(
    items: readonly Item[],
    transform: (item: Item, index: number) => Result,
  ): Promise<Result[]>;
}

/** The scheduler's loops reject once `signal` is aborted. */
export function createScheduler(signal?: AbortSignal): Scheduler {
  let sliceStartTime = -Infinity;

  async function repeat(count: number, step: (index: number) => void): Promise<void> {
    for (let index = 0; index < count; index++) {
      if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        // React Native's AbortSignal has no throwIfAborted.
        if (signal?.aborted) throw new Error('layout detection was aborted');
        sliceStartTime = Date.now();
      }
      step(index);
    }
  }

  async function map<Item, Result>(
    items: readonly Item[],
    transform: (item: Item, index: number) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    await repeat(items.length, (index) => results.push(transform(items[index], index)));
    return results;
  }

  return { repeat, map };
}
