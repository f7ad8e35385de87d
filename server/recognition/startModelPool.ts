import { Piscina } from 'piscina';

import type { RunModel } from './types';

interface ModelPool {
  runModel: RunModel;
  close(): Promise<void>;
}

const WARM_UP_INPUT = { width: 32, height: 32, pixels: new Float32Array(32 * 32) };

/** Starts `threadCount` workers, and resolves when each has loaded the models. */
export async function startModelPool(threadCount: number): Promise<ModelPool> {
  const pool = new Piscina({
    filename: new URL('./inferenceWorker.js', import.meta.url).href,
    minThreads: threadCount,
    maxThreads: threadCount,
    // An inherited --import or --require would be loaded again in every worker.
    execArgv: [],
  });
  const runModel: RunModel = (task) => pool.run(task);
  await Promise.all(pool.threads.map(() => runModel({ model: 'detector', input: WARM_UP_INPUT })));
  return { runModel, close: () => pool.close() };
}
