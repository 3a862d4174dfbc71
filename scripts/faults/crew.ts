import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { flatten } from '@team-gantt/core/state/nodes';
import type { Replica } from '@team-gantt/core/sync/replica';
import { liveDevice } from '../../apps/server/src/testing/live-device';
import type { Person } from '../testing/person';
import { until } from '../testing/waiting';

type Device = Awaited<ReturnType<typeof liveDevice>>;

/** Tasks' titles and comments' bodies, by id. */
type Texts = Map<string, string>;

export interface Pace {
  /** Between two edits of the whole crew. */
  everyMs: number;
  /** Past this many tasks and comments, it only renames. */
  mostRows?: number;
}

/** The members of one project, each with a device, and a record of all that they wrote. */
export class Crew {
  readonly projectId = randomUUID();
  readonly devices: Device[] = [];
  edits = 0;
  private readonly written: Texts = new Map();
  /** Each device renames only the tasks that it added, so that the last title is known. */
  private readonly ownTasks = new Map<Device, string[]>();
  /** Also of devices that do not have the project yet. */
  private readonly engines: Device['engine'][] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(readonly people: [Person, ...Person[]]) {}

  get unsent(): number {
    return this.devices.reduce((sum, { replica }) => sum + replica.unsent, 0);
  }

  async gather(): Promise<this> {
    const [[owner, ...members], path] = [this.people, `/projects/${this.projectId}`];
    await owner.put(path, { name: 'Plan', membersCanEdit: true });
    for (const member of members) {
      await owner.post(`${path}/invites`, { email: member.email });
      await member.post(`${path}/accept`);
    }
    for (const person of this.people) await this.addDevice(person);
    return this;
  }

  async addDevice(person: Person): Promise<Device> {
    const device = await liveDevice(person.id, person.transport);
    this.engines.push(device.engine);
    device.engine.setConnected(true);
    await until('a device had the project', () => device.replica.state.project(this.projectId));
    this.devices.push(device);
    return device;
  }

  write({ everyMs, mostRows = Infinity }: Pace = { everyMs: 50 }): void {
    this.pause();
    this.timer = setInterval(() => this.edit(mostRows), everyMs);
  }

  pause(): void {
    clearInterval(this.timer);
  }

  /** Resolves once the server has acknowledged this many more edits. */
  async progress(count = 10): Promise<void> {
    const goal = this.edits - this.unsent + count;
    await until('edits went through', () => this.edits - this.unsent >= goal);
  }

  /** Brings each device back at once, as returning to the app does, rather than after its backoff. */
  nudge(): void {
    for (const { engine } of this.devices) engine.setConnected(true);
  }

  /** Records what someone wrote by other means than these devices. */
  expect(id: string, text: string): void {
    this.written.set(id, text);
  }

  /** Stops writing, and waits until every device has come to hold all that was written, and only that, by itself. */
  async settle(): Promise<void> {
    this.pause();
    const holdsAll = ({ replica }: Device) =>
      replica.unsent === 0 && isDeepStrictEqual(this.textsIn(replica), this.written);
    const refused = () => this.devices.flatMap(({ replica }) => replica.notSent);
    await until('all devices held every edit', () => refused().length > 0 || this.devices.every(holdsAll)).catch(
      () => {},
    );
    assert.deepEqual([refused(), this.unsent], [[], 0], 'Edits were refused or are stuck');
    for (const { replica } of this.devices) assert.deepEqual(this.textsIn(replica), this.written);
  }

  /** Every device must equal a new one, which knows only what the server has stored. */
  async verify(): Promise<string> {
    await this.settle();
    const fresh = await this.addDevice(this.people[0]);
    this.devices.pop();
    fresh.engine.stop();
    assert.deepEqual(this.textsIn(fresh.replica), this.written, 'The server has lost an edit');
    for (const { replica } of this.devices) assert.deepEqual(this.rowsIn(replica), this.rowsIn(fresh.replica));
    return `${this.edits.toLocaleString('en')} edits`;
  }

  stop(): void {
    this.pause();
    for (const engine of this.engines) engine.stop();
  }

  private edit(mostRows: number): void {
    const device = this.devices[this.edits % this.devices.length];
    assert(device);
    const { projectId } = this;
    const own = this.ownTasks.get(device) ?? [];
    this.ownTasks.set(device, own);
    const [taskId, text, newId] = [own[Math.floor(Math.random() * own.length)], `Edit ${++this.edits}`, randomUUID()];
    const kind = this.written.size < mostRows ? Math.floor(Math.random() * 3) : 0;
    const record = (id: string, { refusal }: { refusal: unknown }) => {
      assert.equal(refusal, null);
      this.expect(id, text);
    };
    if (!taskId || kind === 1) {
      const add = [{ id: newId, title: text, startDate: 20_000, endDate: 20_004, sortIndex: 'a0' }];
      record(newId, device.replica.mutate('editTasks', { projectId, add }));
      own.push(newId);
    } else if (kind === 2) {
      record(newId, device.replica.mutate('addComment', { projectId, id: newId, taskId, body: text, attachments: [] }));
    } else {
      const update = [{ id: taskId, fields: { title: text, progress: this.edits % 101 } }];
      record(taskId, device.replica.mutate('editTasks', { projectId, update }));
    }
  }

  private rowsIn({ state }: Replica) {
    const tasks = flatten(state.tree(this.projectId)?.roots ?? []).map(({ task }) => task);
    return { tasks, comments: tasks.flatMap(({ id }) => state.comments(this.projectId, id)) };
  }

  private textsIn(replica: Replica): Texts {
    const { tasks, comments } = this.rowsIn(replica);
    return new Map([
      ...tasks.map(({ id, title }) => [id, title] as const),
      ...comments.map(({ id, body }) => [id, body] as const),
    ]);
  }
}
