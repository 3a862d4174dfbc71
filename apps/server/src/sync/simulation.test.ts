import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DRIVERS } from '../testing/databases';
import { simulate } from '../testing/simulation/simulate';
import { startTestServer } from '../testing/test-server';

describe.each(DRIVERS)('the simulation on %s', (driver) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ driver });
  });
  afterAll(() => server.close());

  const [first, count] = driver === 'embedded' ? [1, 10] : [11, 40];
  test.each(Array.from({ length: count }, (_, index) => first + index))('seed %i', async (seed) => {
    expect((await simulate(server.services, seed)).applied).toBeGreaterThan(0);
  });

  test('a seed plays out the same way again', async () => {
    expect(await simulate(server.services, 7)).toEqual(await simulate(server.services, 7));
  });
});
