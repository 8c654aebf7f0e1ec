/** Runs the seeds that SEED and RUNS choose, and ends the process with the verdict. */
export async function runSoak(defaultRuns, runSeed, atOnce = 1) {
  const first = Number(process.env.SEED ?? 1);
  const runs = Number(process.env.RUNS ?? defaultRuns);
  if (!Number.isInteger(first) || !Number.isInteger(runs) || runs < 1) {
    console.error('SEED and RUNS must be whole numbers, and RUNS at least 1.');
    process.exit(1);
  }
  // A run that waits for ever would let Node end quietly, as if all were well.
  process.exitCode = 1;
  const seeds = Array.from({ length: runs }, (_, i) => first + i).values();
  let failed = 0;
  async function work() {
    for (const seed of seeds) {
      await runSeed(seed).catch(error => {
        failed++;
        console.error(`SEED=${seed} RUNS=1 failed: ${error.message}`);
      });
    }
  }
  await Promise.all(Array.from({ length: atOnce }, work));
  console.log(`${runs - failed} passed, ${failed} failed`);
  process.exit(failed ? 1 : 0);
}
