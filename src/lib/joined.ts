/** The facts that there are, in one line. */
export function joined(facts: (string | 0 | false | null | undefined)[], between = ' · ') {
  return facts.filter(Boolean).join(between);
}
