/** Undefined if the text is not JSON, which the schema that comes next refuses. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
