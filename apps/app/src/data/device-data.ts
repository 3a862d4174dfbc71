/**
 * Where data that lies outside `openStore` signs up to be erased: files, reminders, widgets, push tokens.
 * Register at the top of a module that the app loads at its start, and `import()` heavy code inside the job:
 * a job in a lazy chunk would be missed by a reset that comes before it.
 */
type AccountJob = (account: string) => unknown;
type ResetJob = () => unknown;

const accountJobs = new Set<AccountJob>();
const resetJobs = new Set<ResetJob>();

/**
 * Runs when an account leaves the device: on sign-out, on its deletion, and at the start of a reset. The session has
 * ended by then, and the server is told to revoke it. `account` is its `accountKey`.
 */
export const onAccountErased = (job: AccountJob): void => void accountJobs.add(job);

/** Runs on Reset app, after the account has left and before every store is erased. The app then restarts. */
export const onReset = (job: ResetJob): void => void resetJobs.add(job);

/** One failure does not keep the other jobs from running. Rejects with the first, once all have ended. */
async function runAll(jobs: ResetJob[]): Promise<void> {
  const outcomes = await Promise.allSettled(jobs.map(async (job) => job()));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

export const runAccountJobs = (account: string): Promise<void> =>
  runAll([...accountJobs].map((job) => () => job(account)));

export const runResetJobs = (): Promise<void> => runAll([...resetJobs]);
