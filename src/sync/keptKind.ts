import type { Change } from '@quoin/contract/changes';
import type { RecordKind } from '@quoin/contract/records';

/** A kind of record that the phone keeps, and how. */
export interface KeptKind {
  kind: RecordKind;
  /** For records that are long and shown singly: each is stored, and read, without the others. */
  apart?: boolean;
  /**
   * Turns a record stored in an earlier `format` into today's records, of this kind or of others,
   * so that it still opens with no signal. Without this, it is kept if today's schema can read it.
   */
  upgrade?(old: { id: string; record: unknown; format: number }): Change[];
}

export function put<Shape>(
  { type }: RecordKind<Shape>,
  id: string,
  record: NoInfer<Shape>,
): Change {
  return { type, id, record };
}

export function removal({ type }: RecordKind, id: string): Change {
  return { type, id, record: null };
}
