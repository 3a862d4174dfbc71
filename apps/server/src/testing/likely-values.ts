import { randomUUID } from 'node:crypto';
import { z } from 'zod';

interface Dice {
  below(limit: number): number;
  pick<T>(items: readonly T[]): T;
}

/** Values that the server knows, by a pattern for the names of the fields that may hold them. */
export type Hints = [name: RegExp, values: unknown[]][];

type Shape = z.core.JSONSchema.JSONSchema;

const BY_FORMAT: Record<string, () => string> = {
  date: () => '2027-06-03',
  'date-time': () => new Date().toISOString(),
};

/** Makes values that mostly fit the schema, so that a spoilt one is wrong in a single place. */
export function likelyValues(schema: z.core.$ZodType, hints: Hints, roll: Dice): () => unknown {
  function valueOf(given: unknown, name: string): unknown {
    const shape = (given ?? {}) as Shape;
    const { type, properties = {}, required = [] } = shape;
    const choices = shape.anyOf ?? shape.oneOf;
    if (choices) return valueOf(roll.pick(choices), name);
    if (shape.const !== undefined) return shape.const;
    if (shape.enum) return roll.pick(shape.enum);
    if (type === 'null') return null;
    if (type === 'boolean') return roll.below(2) === 0;
    if (type === 'array') return Array.from({ length: roll.below(3) }, () => valueOf(shape.items, name));
    if (type === 'object') {
      const keys = Object.keys(properties).filter((key) => required.includes(key) || roll.below(3) === 0);
      const entries = keys.map((key) => [key, valueOf(properties[key], key)]);
      if (shape.propertyNames)
        entries.push([valueOf(shape.propertyNames, name), valueOf(shape.additionalProperties, '')]);
      return Object.fromEntries(entries);
    }
    const isNumber = type === 'integer' || type === 'number';
    const known = hints
      .find(([pattern]) => pattern.test(name))?.[1]
      .filter((each) => (typeof each === 'number') === isNumber);
    if (known?.length && roll.below(8) > 0) return roll.pick(known);
    if (isNumber) return Math.max(shape.minimum ?? 0, 0) + roll.below(3);
    return (BY_FORMAT[shape.format ?? ''] ?? randomUUID)();
  }
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return () => valueOf(shape, '');
}
