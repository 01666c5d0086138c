import pLimit from 'p-limit';

/**
 * Runs `task` for every item, at most `concurrency` at a time. It rejects with the first error only
 * after every task has ended, so that one failing item stops no other and no work is left running.
 */
export async function runConcurrently<Item>(
  items: Item[],
  concurrency: number,
  task: (item: Item) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(concurrency);
  const results = await Promise.allSettled(items.map((item) => limit(() => task(item))));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
