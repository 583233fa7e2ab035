/** Returns null for a missing or corrupt value, which would otherwise fail every launch. */
export function parseStoredJson<Value>(json: string | null): Value | null {
  try {
    return json === null ? null : (JSON.parse(json) as Value);
  } catch {
    return null;
  }
}
