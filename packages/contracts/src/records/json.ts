/** Returns undefined if `text` is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns whether `parsed` still has every key of `input`, at every depth. */
export function hasAllKeys(parsed: unknown, input: unknown): boolean {
  if (input === null) return true;
  if (typeof input !== 'object') return parsed !== undefined;
  if (typeof parsed !== 'object' || parsed === null) return false;
  return parsed === input || Object.entries(input).every(([key, child]) => hasAllKeys(Reflect.get(parsed, key), child));
}
