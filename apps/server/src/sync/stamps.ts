import type { Table } from '@team-gantt/core/model/records';

/** When each group of a row's fields was last set, by the group's name. `created` stands for the groups not named. */
export type Stamps = Readonly<Record<string, number>>;

export type Stamped<Row> = Row & { stamps: Stamps };

export const stampOf = (stamps: Stamps, group: string): number => stamps[group] ?? stamps.created ?? 0;

export const unstamped = <Row>({ stamps: _, ...row }: Stamped<Row>) => row as Row;

export interface Win {
  table: Table;
  id: string;
  group: string;
  stamp: number;
}

/** Last write wins, for the rows of one stream. */
export class StampBook {
  private readonly tables: Record<Table, Map<string, Stamps>> = {
    projects: new Map(),
    views: new Map(),
    tasks: new Map(),
    links: new Map(),
    comments: new Map(),
  };

  get size(): number {
    return Object.values(this.tables).reduce((sum, rows) => sum + rows.size, 0);
  }

  of(table: Table, id: string): Stamps {
    return this.tables[table].get(id) ?? {};
  }

  /** Takes the stamps off stored rows. */
  load<Row extends { id: string }>(table: Table, rows: readonly Stamped<Row>[]): Row[] {
    for (const { id, stamps } of rows) this.tables[table].set(id, stamps);
    return rows.map(unstamped);
  }

  /** Whether the write wins, as it does a tie. If so it joins `wins`, to be recorded unless its edit is refused. */
  contest(write: Win, wins: Win[]): boolean {
    const won = write.stamp >= stampOf(this.of(write.table, write.id), write.group);
    if (won) wins.push(write);
    return won;
  }

  record({ table, id, group, stamp }: Win): void {
    this.tables[table].set(id, { ...this.of(table, id), [group]: stamp });
  }
}
