import { findPostgres, skipPostgres, startCluster } from '../lib/postgres.js';

/** Vitest runs this before the server's tests, and what it returns after them. */
export default async function setup() {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const programs = findPostgres();
  if (!programs) return skipPostgres();
  const cluster = await startCluster(programs);
  process.env.TEST_DATABASE_URL = cluster.url;
  return () => cluster.stop();
}
