import assert from 'node:assert/strict';
import { Person } from '../../testing/person';
import { secondsOf } from '../../testing/timing';
import type { Crew } from '../crew';
import { PUBLIC, type Case } from '../scene';

const [TEAMS, PEOPLE, DEVICES_EACH] = [40, 5, 5];

/** All are behind one address, with the rate limits on. */
export const herd: Case = async (scene) => {
  const { nodes } = await scene.twoNodes(PUBLIC);
  const person = () => new Person(nodes).signIn();
  const crews: Crew[] = await Promise.all(
    Array.from({ length: TEAMS }, async () => {
      const crew = await scene.crewOf([
        await person(),
        ...(await Promise.all(Array.from({ length: PEOPLE - 1 }, person))),
      ]);
      for (let more = 1; more < DEVICES_EACH; more++) for (const each of crew.people) await crew.addDevice(each);
      return crew;
    }),
  );
  for (const crew of crews) crew.write({ everyMs: 4000 });
  await Promise.all(crews.map((crew) => crew.progress(2)));

  await Promise.all(nodes.map((node) => node.stop()));
  await Promise.all(nodes.map((node) => node.start()));
  const took = await secondsOf(async () => {
    for (const crew of crews) crew.nudge();
    await Promise.all(crews.map((crew) => crew.settle()));
  });
  const resident = await Promise.all(nodes.map(async (node) => Math.round((await node.memory()).rss / 2 ** 20)));
  assert.equal(
    crews.flatMap(({ people }) => people).reduce((sum, { limited }) => sum + limited, 0),
    0,
    'A rate limit was met',
  );
  await Promise.all(crews.map((crew) => crew.verify()));
  return `${TEAMS * PEOPLE * DEVICES_EACH} devices agreed again in ${took}; the nodes held ${resident.join(' and ')} MB`;
};
