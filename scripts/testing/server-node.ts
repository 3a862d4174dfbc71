import assert from 'node:assert/strict';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { scratchFolder } from '../lib/files.js';
import { ROOT } from '../lib/paths.js';

const COMMAND = ['--expose-gc', '--import', 'tsx', fileURLToPath(new URL('command.ts', import.meta.url))];
const KEPT_OUTPUT = 200_000;

/**
 * A real server process. It has no setting but those given, and by default a new data folder and a free port at each
 * start. With `WEB_ROOT` it serves that web build too.
 */
export class ServerNode {
  readonly env: Record<string, string> & { DATA_DIR: string };
  /** Empty while it is down. */
  origin = '';
  /** The end of what it has printed. */
  output = '';
  private child: ChildProcess | undefined;
  private exited: Promise<unknown> = Promise.resolve();

  constructor(env: Record<string, string> = {}) {
    this.env = { PORT: '0', ...env, DATA_DIR: env.DATA_DIR ?? scratchFolder() };
  }

  async start(): Promise<this> {
    const child = (this.child = this.spawn(['serve']));
    this.exited = once(child, 'close').then(() => (this.origin = ''));
    const port = new Promise<number>((resolve) => child.once('message', resolve));
    const started = await Promise.race([port, this.exited]);
    assert(started, `The server did not start:\n${this.output.slice(-2000)}`);
    this.origin = `http://127.0.0.1:${Number(started)}`;
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    this.child?.kill(signal);
    await this.exited;
  }

  /** Runs another command with this node's settings. */
  async run(...words: string[]): Promise<void> {
    const [status] = (await once(this.spawn(words), 'close')) as [number];
    assert.equal(status, 0, `${words.join(' ')} failed:\n${this.output.slice(-2000)}`);
  }

  /** Removes the first match from the output, and returns its group. */
  take(pattern: RegExp): string | undefined {
    const found = pattern.exec(this.output);
    if (found) this.output = this.output.replace(found[0], '');
    return found?.[1];
  }

  /** After a garbage collection. */
  async memory(): Promise<NodeJS.MemoryUsage> {
    assert(this.child);
    this.child.send('memory');
    const [usage] = (await once(this.child, 'message')) as [NodeJS.MemoryUsage];
    return usage;
  }

  private spawn(words: string[]): ChildProcess {
    const child = spawn(process.execPath, [...COMMAND, ...words], {
      cwd: ROOT,
      env: this.env,
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    for (const stream of [child.stdout, child.stderr])
      stream?.setEncoding('utf8').on('data', (text: string) => {
        this.output += text;
        if (this.output.length > 2 * KEPT_OUTPUT) this.output = this.output.slice(-KEPT_OUTPUT);
      });
    return child;
  }
}
