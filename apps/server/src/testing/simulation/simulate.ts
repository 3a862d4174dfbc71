import { isMember } from '@team-gantt/core/rules/access';
import { sql } from 'kysely';
import { unlock } from '../../billing/entitlements';
import type { Services } from '../../services';
import { assertChatsConverged, chatAtRandom } from './chat';
import { assertConverged, assertScreenSound } from './checks';
import { Cluster, type Person } from './cluster';
import { editAtRandom, newTask } from './edits';
import { Model } from './model';
import { Random } from './random';
import { newDevice, Tab } from './tab';
import { Timeline } from './timeline';

const STEPS = 30;
/** Longer than the longest timeout, backoff and poll together. */
const CALM_MS = 200_000;

/** How many operations the server answered, by refusal code or `applied`. */
export type Tally = Record<string, number>;

async function play(services: Services, people: [Person, Person, Person], random: Random): Promise<Tally> {
  const [owner, ...guests] = people;
  const [timeline, weather] = [new Timeline(), { faults: 0 }];
  const model = new Model((userId) => (userId === guests[1].id ? 'free' : 'pro'));
  const cluster = new Cluster(services, model, timeline, weather, random.fork());
  const devices = people.map((person) => newDevice(person, random));
  const shared = random.pick(devices);
  devices.push(random.chance(0.5) ? shared : newDevice(shared.person, random));
  const tabs = devices.map((device) => new Tab({ cluster, timeline, weather }, device, random.fork()));

  const projectId = random.id();
  const newProject = { name: 'Shared', color: 'blue', holidayRegion: null, membersCanEdit: true, sortIndex: 'a0' };
  const args = { projectId, newProject, tasks: Array.from({ length: 5 }, () => newTask(random)) };
  const operations = [{ id: random.id(), name: 'importPlan', args, stamp: 0, seen: 0 }];
  const first = JSON.stringify({ cursor: null, clock: 0, floor: 0, operations });
  await cluster.handle(random.pick(cluster.nodes), owner.id, `/projects/${projectId}/sync`, first);
  for (const guest of guests) await cluster.setMember(projectId, guest, 'accepted');
  for (const tab of tabs) await tab.restart();
  await timeline.pass(1000);

  weather.faults = random.pick([0, 0.03, 0.1, 0.25]);
  const userIds = people.map(({ id }) => id);
  for (let step = 0; step < STEPS; step++) {
    const [tab, roll] = [random.pick(tabs), random.below(100)];
    if (roll < 18) tab.setOnline(!tab.online);
    else if (roll < 24) await tab.restart();
    else if (roll < 27) cluster.restart(random.pick(cluster.nodes));
    else if (roll < 30) tab.device.setClock();
    else if (roll < 34) await tab.replica.compact();
    else if (roll < 40) {
      const [guest, project] = [random.pick(guests), model.state.project(projectId)];
      await cluster.setMember(projectId, guest, project && isMember(project, guest.id) ? 'left' : 'accepted');
    } else if (roll < 55) {
      for (let count = 1 + random.below(4); count > 0; count--) await chatAtRandom(tab, random);
    } else {
      if (random.chance(0.9)) await tab.replica.loadAll();
      for (let count = 1 + random.below(4); count > 0; count--) tab.note(editAtRandom(tab, userIds, random));
    }
    await timeline.pass(random.pick([0, 0, 10, 50, 300, 3000, 10_000]));
    tabs.forEach(assertScreenSound);
  }

  // From here nothing fails, and nothing but the network coming back prompts a device.
  weather.faults = 0;
  for (const tab of tabs) tab.setOnline(true);
  await timeline.pass(CALM_MS);
  await cluster.sweep();
  await timeline.pass(5000);
  await assertConverged(cluster, model, tabs);
  await assertChatsConverged(cluster, model, tabs, timeline);

  const tally: Tally = {};
  for (const { refusal } of model.results.values()) {
    const kind = refusal?.code ?? 'applied';
    tally[kind] = (tally[kind] ?? 0) + 1;
  }
  return tally;
}

/** Plays one seed: three people on four tabs edit a project through faults. Rejects with an error naming the seed. */
export async function simulate(services: Services, seed: number): Promise<Tally> {
  const { db } = services;
  const random = new Random(`seed ${seed}`);
  const person = (name: string) => ({ id: random.id(), email: `${name}.${seed}@example.com`, sessionId: random.id() });
  const people: [Person, Person, Person] = [person('ann'), person('bob'), person('cy')];
  const users = people.map(({ id, email }) => ({ id, email, display_name: email, created_at: 0 }));
  const sessions = people.map(({ id, sessionId }) => ({ id: sessionId, user_id: id, device: '', created_at: 0 }));
  await db.insertInto('users').values(users).execute();
  try {
    await db
      .insertInto('sessions')
      .values(sessions.map((session) => ({ ...session, last_used_at: 0 })))
      .execute();
    for (const { id } of people.slice(0, 2)) await unlock(db, id, 'pro');
    return await play(services, people, random);
  } catch (cause) {
    throw new Error(`Seed ${seed} failed. Repeat it with: npm run simulate -- --from ${seed} --seeds 1`, { cause });
  } finally {
    const ids = people.map(({ id }) => id);
    await db.deleteFrom('users').where('id', 'in', ids).execute();
    if (seed % 97 === 0) await sql`vacuum`.execute(db);
  }
}
