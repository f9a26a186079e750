/**
 * A fixed seed and few runs keep CI quick and repeatable. To search further, set PROPERTY_SEED
 * to another integer and PROPERTY_RUN_FACTOR to a multiplier for the number of runs.
 */
export function getPropertyParameters(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
  };
}
