import { letOthersRun } from '../db/embedded';

/** Works through a long list in short steps, between which waiting requests are served. */
export async function inBatches<Item>(items: readonly Item[], size: number, work: (batch: Item[]) => unknown): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    await work(items.slice(start, start + size));
    await letOthersRun();
  }
}
