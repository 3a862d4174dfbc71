import { findPostgres, startCluster } from '../lib/postgres.js';
import { Person, type ReadCode } from '../testing/person';
import { ServerNode } from '../testing/server-node';
import { Crew } from './crew';

/** The machine lacks something that the case needs. */
export class Skipped extends Error {}

/** The settings of a server that is open to others, and so limits rates. Nothing is sent to this address. */
export const PUBLIC = { PUBLIC_URL: 'https://plan.example.com', BILLING: 'free', SIGNUP: 'open' };

/** Resolves to its figures. */
export type Case = (scene: Scene) => Promise<string>;

/** Whatever one case starts, which all ends with it. */
export class Scene {
  readonly nodes: ServerNode[] = [];
  private readonly endings: (() => unknown)[] = [];

  constructor(readonly quick: boolean) {}

  atEnd(ending: () => unknown): void {
    this.endings.push(ending);
  }

  async end(): Promise<void> {
    for (const ending of this.endings.toReversed()) await ending();
  }

  /** Not yet started. */
  node(env: Record<string, string> = {}): ServerNode {
    const node = new ServerNode(env);
    this.nodes.push(node);
    this.atEnd(() => node.stop());
    return node;
  }

  /** A cluster of its own, which syncs to disk. */
  async postgres() {
    const programs = findPostgres();
    if (!programs) throw new Skipped('Postgres is not installed.');
    const cluster = await startCluster(programs, { durable: true });
    this.atEnd(() => cluster.stop());
    return cluster;
  }

  async twoNodes(env: Record<string, string> = {}) {
    const cluster = await this.postgres();
    const start = () => this.node({ DATABASE_URL: cluster.url, ...env }).start();
    return { cluster, nodes: await Promise.all([start(), start()]) };
  }

  async crewOf(people: Crew['people']): Promise<Crew> {
    const crew = new Crew(people);
    this.atEnd(() => crew.stop());
    return crew.gather();
  }

  /** Three people, already writing. */
  async crew(nodes: ServerNode[], readCode?: ReadCode): Promise<Crew> {
    const person = () => new Person(nodes).signIn(readCode);
    const crew = await this.crewOf([await person(), await person(), await person()]);
    crew.write();
    await crew.progress();
    return crew;
  }
}
