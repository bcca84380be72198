import type { FieldMessages } from '@quoin/contract/common';

/** What a form hands to the queue. */
export interface Write<Payload = unknown> {
  projectId: string;
  /** The version of the record that was edited, or 0 where there is none. */
  baseVersion: number;
  payload: Payload;
}

export interface QueueItem<Payload = unknown, Current = unknown> extends Write<Payload> {
  id: string;
  kind: string;
  /** Orders the queue. */
  position: number;
  idempotencyKey: string;
  /** The ids of the records that it changes. */
  records: string[];
  state: 'pending' | 'failed' | 'conflict';
  attempts: number;
  lastError?: string;
  /** It has failed for want of an answer, so the server may have stored it all the same. */
  isOutcomeUnknown?: boolean;
  /** The server's message for each field that it refused. */
  fields?: FieldMessages;
  /** In a conflict, the record as the server then had it. */
  current?: Current;
  createdAt: string;
}
