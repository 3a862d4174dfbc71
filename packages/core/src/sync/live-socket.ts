import { HEARTBEAT_MS, type Frame } from './protocol';
import { backoff, type Clock, type Transport } from './transport';

const CONNECT_TIMEOUT_MS = 8000;

/** Keeps the socket open, through drops and silences, between `open` and `close`. */
export class LiveSocket {
  isLive = false;
  private failures = 0;
  private hangUp: (() => void) | null = null;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly onFrame: (frame: Frame) => void,
    private readonly onDrop: () => void,
  ) {}

  open(): void {
    this.close();
    let current = true;
    const drop = () => {
      if (!current) return;
      this.close();
      this.wait(backoff(this.clock, ++this.failures), () => this.open());
      this.onDrop();
    };
    const disconnect = this.transport.connect((frame) => {
      if (!current) return;
      this.isLive = true;
      this.failures = 0;
      this.wait(2 * HEARTBEAT_MS, drop);
      this.onFrame(frame);
    }, drop);
    this.hangUp = () => {
      current = false;
      disconnect();
    };
    this.wait(CONNECT_TIMEOUT_MS, drop);
  }

  close(): void {
    this.isLive = false;
    this.cancelTimer?.();
    this.hangUp?.();
    this.hangUp = null;
  }

  private wait(ms: number, then: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.after(ms, then);
  }
}
