export interface NumberLocale {
  tag: string;
  decimalMark: string;
  groupMark: string;
  /** Digits in each group before the last three: 2 in India, 3 elsewhere. */
  groupSize: number;
}

interface OwnMarks {
  decimalSeparator?: string | null;
  digitGroupingSeparator?: string | null;
}

/**
 * Learns a locale's marks from one sample, since Hermes on iOS has no `formatToParts`.
 * Marks that the user set on the phone win over the language's.
 */
export function numberLocale(tag: string, own: OwnMarks = {}): NumberLocale {
  const sample = new Intl.NumberFormat(tag).format(1234567890.5);
  const marks = sample.match(/\P{Nd}+/gu) ?? [];
  const groups = sample.match(/\p{Nd}+/gu) ?? [];
  return {
    tag,
    decimalMark: own.decimalSeparator ?? marks.at(-1) ?? '.',
    groupMark: own.digitGroupingSeparator ?? marks.at(-2) ?? '',
    groupSize: groups.at(-3)?.length ?? 3,
  };
}
