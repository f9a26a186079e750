/**
 * A fixed seed and few runs keep CI quick and repeatable. To search further, set PROPERTY_SEED
 * to another integer and PROPERTY_RUN_FACTOR to a multiplier for the number of runs.
 */
export function getPropertyParameters(runCount: number) {
  const { PROPERTY_SEED = '1', PROPERTY_RUN_FACTOR = '1' } = process.env;
  return { seed: Number(PROPERTY_SEED), numRuns: runCount * Number(PROPERTY_RUN_FACTOR) };
}
