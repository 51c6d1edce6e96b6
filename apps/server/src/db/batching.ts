/** A round trip costs far more than a row, so concurrent calls share a statement or a transaction. */
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { transact, type Context } from '../context';
import type { Database } from './database';

const MAX_BATCH_SIZE = 200;
const MAX_JOBS_PER_TRANSACTION = 25;

/**
 * Returns a function of one input that is served by `runBatch`. Calls with the same `scope` are
 * combined if they are made in the same tick, or while `concurrency` batches are already running.
 */
export function createBatcher<Scope extends object, Input, Output>(
  runBatch: (scope: Scope, inputs: Input[]) => Promise<(Output | Error)[]>,
  { concurrency = 1, maxBatchSize = MAX_BATCH_SIZE } = {},
) {
  function createLoader(scope: Scope) {
    const limit = pLimit(concurrency);
    let latestBatch: Promise<(Output | Error)[]>;
    async function dispatchBatch(dispatch: () => void) {
      await new Promise((resolve) => process.nextTick(resolve));
      dispatch();
      await Promise.allSettled([latestBatch]);
    }
    return new DataLoader<Input, Output>((inputs) => (latestBatch = runBatch(scope, [...inputs])), {
      cache: false,
      maxBatchSize,
      batchScheduleFn: (dispatch) => void limit(dispatchBatch, dispatch),
    });
  }

  const loadersByScope = new WeakMap<Scope, DataLoader<Input, Output>>();
  return (scope: Scope, input: Input) => {
    const loader = loadersByScope.get(scope) ?? createLoader(scope);
    loadersByScope.set(scope, loader);
    return loader.load(input);
  };
}

/** Batches a statement whose rows each belong to one key. A call returns the rows of its key. */
export const batchByKey = <Row>(
  queryRows: (db: Database, keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
) =>
  createBatcher(async (db: Database, keys: string[]) => {
    const rows = await queryRows(db, keys);
    return keys.map((key) => rows.filter((row) => getKey(row) === key));
  });

interface Job<Result> {
  locationId: string;
  /** Must begin by locking the location with a batched statement, which takes the group's locks in order. */
  work: (inside: Context) => Promise<Result>;
}

/** Jobs for one location run in sequence, and the others concurrently. */
async function runJobs(inside: Context, jobs: Job<unknown>[]) {
  const lastRunByLocation = new Map<string, Promise<unknown>>();
  const runs = jobs.map(({ locationId, work }) => {
    const run = Promise.resolve(lastRunByLocation.get(locationId)).then(() => work(inside));
    lastRunByLocation.set(locationId, run);
    return run;
  });
  // No job may still be using the connection when the transaction rolls back.
  await Promise.allSettled(runs);
  return Promise.all(runs);
}

/** Returns a function that runs a job in a transaction which it may share with other jobs. */
export function createGroupCommit({ concurrency }: { concurrency: number }) {
  async function commitJobs(context: Context, jobs: Job<unknown>[]) {
    try {
      return await transact(context, (inside) => runJobs(inside, jobs));
    } catch (groupError) {
      if (jobs.length === 1) throw groupError;
      // Retry each job alone, so that one location's error fails no other.
      const results = [];
      for (const { work } of jobs)
        results.push(await transact(context, work).catch((error: unknown) => error));
      return results;
    }
  }
  const enqueueJob = createBatcher(commitJobs, {
    concurrency,
    maxBatchSize: MAX_JOBS_PER_TRANSACTION,
  });
  return <Result>(context: Context, job: Job<Result>) =>
    enqueueJob(context, job) as Promise<Result>;
}
