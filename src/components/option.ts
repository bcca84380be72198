import type { ReactNode } from 'react';

/** One of several things to choose between, in tabs, segments or a picker. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A count in a segment, or a second line in a picker. */
  detail?: string;
  /** In a picker, a badge beside the label. */
  badge?: ReactNode;
  /** In a picker, a thumbnail at the end of the row. */
  picture?: ReactNode;
}
