const ascending = (values: readonly number[]) => values.toSorted((a, b) => a - b);

/** The value that this share of them do not exceed. */
export const quantile = (values: readonly number[], share: number): number =>
  ascending(values)[Math.ceil(values.length * share) - 1] ?? NaN;

export function median(values: readonly number[]): number {
  const [sorted, middle] = [ascending(values), (values.length - 1) / 2];
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

export async function millisecondsOf(job: () => unknown): Promise<number> {
  const start = performance.now();
  await job();
  return performance.now() - start;
}

export const secondsOf = async (job: () => unknown) => `${((await millisecondsOf(job)) / 1000).toFixed(1)} s`;

/** In milliseconds, to two digits. */
export async function medianTime(runs: number, job: (run: number) => unknown): Promise<number> {
  const times = [];
  for (let run = 0; run < runs; run++) times.push(await millisecondsOf(() => job(run)));
  return Number(median(times).toPrecision(2));
}
