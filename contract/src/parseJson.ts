/** JSON text as its value. Anything else stays as it is, for a schema to take or refuse. */
export function parseJson(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}
