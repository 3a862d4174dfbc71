import { createHash } from 'node:crypto';

/** The same name always gives the same numbers. */
export class Random {
  private pool = Buffer.alloc(0);
  private round = 0;

  constructor(private readonly name: string) {}

  /** From 0 up to 1. */
  next(): number {
    if (this.pool.length === 0) this.pool = this.digest();
    const value = this.pool.readUInt32BE() / 2 ** 32;
    this.pool = this.pool.subarray(4);
    return value;
  }

  below(limit: number): number {
    return Math.floor(this.next() * limit);
  }

  chance(odds: number): boolean {
    return this.next() < odds;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.below(items.length)] as T;
  }

  id(): string {
    return this.digest()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  }

  /** A series of its own, which what others draw does not shift. */
  fork(): Random {
    return new Random(this.id());
  }

  private digest() {
    return createHash('sha512')
      .update(`${this.name} ${this.round++}`)
      .digest();
  }
}
