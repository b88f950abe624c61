import DataLoader from 'dataloader';

/**
 * Turns `run(db, inputs)`, one statement for many inputs, into a function of one
 * input. Calls that meet on the same `db` share that statement. `run` returns a
 * result for each input in order, or nothing.
 */
export function batched(run, {wait} = {}) {
  const loaders = new WeakMap();
  return (db, input) => {
    if (!loaders.has(db)) {
      const load = async (inputs) => (await run(db, inputs)) ?? inputs;
      const options = {cache: false, maxBatchSize: 200, batchScheduleFn: wait};
      loaders.set(db, new DataLoader(load, options));
    }
    return loaders.get(db).load(input);
  };
}
