/** Reads the sign from the digits, so that no decimal becomes a float. */
export function signOf(decimal: string) {
  if (!/[1-9]/.test(decimal)) return 0;
  return decimal.startsWith('-') ? -1 : 1;
}
