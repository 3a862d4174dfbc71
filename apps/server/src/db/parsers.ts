const INT8 = 20;
const DATE = 1082;

/** By type id, for both drivers. Left alone, they differ on int8, and turn a day into an instant in the server's zone. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [DATE]: (text) => text,
};
