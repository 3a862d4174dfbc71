/** Seeded damage to values, texts and bytes. FUZZ=50 runs fifty times the usual amount, and SEED gives other input. */
import fc from 'fast-check';

export const amountOf = (usual) => usual * Number(process.env.FUZZ ?? 1);

/** The same name gives the same numbers. */
export function dice(name) {
  const seed = Array.from(`${name} ${process.env.SEED ?? ''}`).reduce(
    (sum, each) => (sum * 31 + each.codePointAt(0)) | 0,
    7,
  );
  let [pool, round] = [[], 0];
  function below(limit) {
    if (pool.length === 0) pool = fc.sample(fc.noBias(fc.nat()), { seed: seed + round++, numRuns: 1000 });
    return pool.pop() % limit;
  }
  return { below, pick: (items) => items[below(items.length)] };
}

const NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, -(2 ** 53) + 1, 2 ** 64, 1e308, -1e308];

const BAD_TEXTS = [
  ['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\u202e', '\r\n', '😀'.repeat(300), 'x'.repeat(21_000)],
  ['__proto__', 'constructor', 'toString', 'null', 'NaN'],
  ['%', '%00', '..', '"', "'", '\\', '<', '&#0;', '&#x110000;'],
  ['0000-00-00', '2027-02-30', '9999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '99999999T999999Z'],
  ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF', '9'.repeat(400)],
  NUMBERS.map(String),
].flat();
const OTHERS = [undefined, null, true, [], {}, [null], [[]], { toString: null }, { length: 2 ** 32 }, { '\0': 1 }];

/** A copy with one part, at any depth, replaced or repeated. */
export function spoil(value, roll) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length > 0 && roll.below(12) > 0) {
    const key = roll.pick(keys);
    if (!Array.isArray(value)) return { ...value, [key]: spoil(value[key], roll) };
    return roll.below(6) === 0 ? [...value, value[key]] : value.with(Number(key), spoil(value[key], roll));
  }
  // Mostly of the same type, which gets further in.
  const alike = { number: NUMBERS, string: BAD_TEXTS }[typeof value];
  return roll.pick(alike && roll.below(4) > 0 ? alike : roll.pick([NUMBERS, BAD_TEXTS, OTHERS]));
}

/** A copy with a few words or numbers replaced, or stretches dropped, repeated or moved. */
export function spoilText(text, roll) {
  const parts = text.split(/(\d+|\p{L}+)/u);
  const numbers = parts.flatMap((part, index) => (/^\d/.test(part) ? index : []));
  for (let count = 1 + roll.below(3); count > 0; count--) {
    const [at, length] = [roll.below(parts.length), 1 + roll.below(20)];
    roll.pick([
      () => (parts[at] = roll.pick(BAD_TEXTS)),
      () => (parts[at] = roll.pick(parts)),
      () => (parts[roll.pick(numbers) ?? at] = String(roll.pick(NUMBERS))),
      () => (parts[roll.pick(numbers) ?? at] = String(roll.below(10 ** (1 + roll.below(9))))),
      () => parts.fill('', at, at + length),
      () =>
        (parts[at] = parts
          .slice(at, at + length)
          .join('')
          .repeat(roll.pick([2, 50]))),
    ])();
  }
  return parts.join('');
}

/** A copy that is cut short, or has a few bytes changed. */
export function spoilBytes(bytes, roll) {
  if (roll.below(5) === 0) return bytes.slice(0, roll.below(bytes.length));
  const copy = Uint8Array.from(bytes);
  for (let count = 1 + roll.below(4); count > 0; count--) {
    const at = roll.below(copy.length);
    copy.fill(roll.pick([0, 255, roll.below(256)]), at, at + roll.pick([1, 1, 4]));
  }
  return copy;
}
