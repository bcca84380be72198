import type { Texts } from './forms';

// A form that edits a record sends on only what was typed over, so that a colleague's change to
// another field stands. The `guard` template carries what the form opened with.

const SEEN = 'seen.';

/** The values with which such a form opens. */
export function openedWith(fields: Record<string, string | null>): Texts {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([name, value]) => [
      [name, value ?? ''],
      [SEEN + name, value ?? ''],
    ]),
  );
}

export function typedOver(typed: Texts): Texts {
  return Object.fromEntries(
    Object.entries(typed).filter(
      ([name, value]) => !name.startsWith(SEEN) && value !== typed[SEEN + name],
    ),
  );
}
