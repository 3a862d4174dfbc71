import { Chats, type GetPage } from '@team-gantt/core/chat/chats';
import type { Outcome } from '@team-gantt/core/mutations/run';
import { SyncEngine } from '@team-gantt/core/sync/engine';
import { History } from '@team-gantt/core/sync/history';
import { Replica, type Made } from '@team-gantt/core/sync/replica';
import { memoryDevice } from '@team-gantt/core/testing/memory-store';
import type { Person } from './cluster';
import { faultyTransport, type World } from './network';
import type { Random } from './random';

const SKEWS = [0, 0, 4000, -4000, 3600_000, -3600_000, 400 * 86_400_000, -400 * 86_400_000];

export const newDevice = (person: Person, random: Random) => ({
  person,
  disk: memoryDevice(),
  skew: random.pick(SKEWS),
  setClock() {
    this.skew = random.pick(SKEWS);
  },
});

export type Device = ReturnType<typeof newDevice>;

/** The app running on a device: a real replica and a real engine. */
export class Tab {
  replica!: Replica;
  history!: History;
  chats!: Chats;
  getPage!: GetPage;
  /** The ids of the messages that the user was shown as on their way, and has not discarded. */
  readonly said = new Set<string>();
  online = true;
  /** The ids of the edits to projects that the user was shown as made. */
  readonly made: string[] = [];
  /** How many of those were then refused on screen, because another tab had written first. */
  refusedAtOnce = 0;
  private engine?: SyncEngine;

  constructor(
    private readonly world: World,
    readonly device: Device,
    private readonly random: Random,
  ) {}

  async restart(): Promise<void> {
    const { world, device, random } = this;
    const { timeline } = world;
    this.engine?.stop();
    await this.chats?.close();
    const now = () => timeline.now + device.skew;
    // It leaves the plan's limits to the server, as a device with an outdated plan would.
    this.replica = new Replica({ now, newId: () => random.id(), tierOf: () => 'pro' });
    this.history = new History(this.replica);
    this.replica.subscribe((event) => event.type === 'refused' && this.refusedAtOnce++);

    const store = device.disk.open();
    const write: typeof store.write = (...args) => {
      timeline.after(random.below(200), device.disk.tell);
      return store.write(...args);
    };
    await this.replica.open({ ...store, write }, device.person.id);
    this.chats = new Chats({ store: { ...store, write }, userId: device.person.id, now, newId: () => random.id() });
    const transport = faultyTransport(world, device.person, random.fork());
    this.getPage = (path) => transport.request('GET', path, undefined, 8000);
    this.engine = new SyncEngine({
      replica: this.replica,
      chats: this.chats,
      transport,
      clock: { now, after: (ms, run) => timeline.after(ms, run), random: () => random.next() },
    });
    this.engine.setConnected(this.online);
  }

  setOnline(online: boolean): void {
    if (online !== this.online) this.engine?.setConnected(online);
    this.online = online;
  }

  note(outcome: Outcome | null): void {
    if (outcome?.refusal === null && outcome.changes.some(({ table }) => table !== 'views')) {
      this.made.push((outcome as Made).id);
    }
  }
}
