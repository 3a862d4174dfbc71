import type { XmlListener } from '../xml/read-xml';

/** An element that has children. */
export class XmlRecord {
  /** The children that have no children. Searching these few is quicker than hashing every name in a file. */
  private readonly fields: string[] = [];
  private readonly texts: string[] = [];
  readonly children: XmlRecord[] = [];

  constructor(readonly name: string) {}

  add(field: string, text: string): void {
    this.fields.push(field);
    this.texts.push(text);
  }

  /** '' when it is missing. */
  untrimmed(field: string): string {
    const at = this.fields.indexOf(field);
    return at < 0 ? '' : this.texts[at]!;
  }

  text(field: string): string {
    return this.untrimmed(field).trim();
  }

  isSet(field: string): boolean {
    return /^(1|true)$/i.test(this.text(field));
  }

  isUnset(field: string): boolean {
    return /^(0|false)$/i.test(this.text(field));
  }

  /** The records at a path below this one. */
  all(name: string, ...deeper: string[]): XmlRecord[] {
    const found = this.children.filter((child) => child.name === name);
    const [next, ...rest] = deeper;
    return next === undefined ? found : found.flatMap((child) => child.all(next, ...rest));
  }
}

/** The root holds lists, and those hold the tasks, resources and so on. */
const ITEM_DEPTH = 2;

/** Hands over each item of the root's lists when it is whole, and keeps only the root's own fields. */
export function recordListener(root: XmlRecord, onItem: (item: XmlRecord) => void): XmlListener {
  const names: string[] = [];
  // An element gets its record with its first child.
  const open: (XmlRecord | undefined)[] = [root];
  return {
    open(name, _, depth) {
      names[depth] = name;
      if (depth === 0) return;
      open[depth - 1] ??= new XmlRecord(names[depth - 1]!);
      open[depth] = undefined;
    },
    close(name, text, depth) {
      const record = open[depth];
      if (!record) open[depth - 1]!.add(name, text);
      else if (depth === ITEM_DEPTH) onItem(record);
      else if (depth > ITEM_DEPTH) open[depth - 1]!.children.push(record);
    },
  };
}
