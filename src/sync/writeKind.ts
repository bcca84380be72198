import type { Change } from '@quoin/contract/changes';
import type { Endpoint, JsonReply } from '@quoin/contract/endpoint';
import type { Href } from 'expo-router';
import type { z } from 'zod';
import type { Device } from '@/services/device/device';
import type { Api, Upload } from '@/services/http/api';
import type { Call } from '@/services/http/call';
import type { QueueItem, Write } from './queueItem';
import type { RecordStore } from './recordStore';

export interface WriteContext {
  records: RecordStore;
  device: Device;
  userId: string;
}

/** Both calls carry the item's `Idempotency-Key`. */
export interface SendContext extends WriteContext {
  call<Declared extends Endpoint>(
    endpoint: Declared,
    call: Call<Declared>,
  ): Promise<JsonReply<Declared>>;
  upload<Declared extends Endpoint>(
    endpoint: Declared,
    call: Call<Declared>,
    attach: Upload['attach'],
  ): Promise<JsonReply<Declared>>;
}

/** All that the queue needs to know about one kind of write. */
export interface WriteKind<Payload = unknown, Reply = unknown, Current = unknown> {
  /** Stored with each item, so it never changes. */
  name: string;
  /** A stored format: every later release must still read what it accepts today. */
  payload: z.ZodType<Payload>;
  /** What a 409 holds as `current`. */
  current?: z.ZodType<Current>;
  /** The ids of the records that a write changes. Writes of any kind that share one keep their order. */
  records(payload: Payload): string[];
  /** Makes one call, the same each time. An error of its own fails the item with that message. */
  send(write: Write<Payload>, context: SendContext): Promise<Reply>;
  /**
   * Reads what the write made, where the server has stored it but cannot repeat its reply. Without
   * this, the feed brings the record, and a later write that needed to `advance` is a conflict.
   */
  readBack?(write: Write<Payload>, api: Api): Promise<Reply>;
  /**
   * Moves a later write of the same kind and record on to the version that `accepted` made, or gives
   * undefined to leave it. After a restart it may be asked again about one that it has moved.
   */
  advance?(
    later: Write<Payload>,
    accepted: Write<Payload>,
    reply: Reply,
  ): Write<Payload> | undefined;
  /** Takes out of a later write, of the same kind and record, what it owes to a `discarded` one. */
  without?(later: Payload, discarded: Payload): Payload | undefined;
  /** The records that the reply holds, which are stored before the item leaves the queue. */
  changes(reply: Reply, write: Write<Payload>, context: WriteContext): Change[] | Promise<Change[]>;
  /** Frees what the write holds outside the queue, once it is accepted or discarded. */
  release?(write: Write<Payload>, context: WriteContext): Promise<void>;
  /** How Settings and the sign-out warning name it. */
  describe(payload: Payload): { title: string; detail: string };
  /** Where the user goes to see the item, or to mend it if it is failed or in conflict. */
  route(item: QueueItem<Payload, Current>): Href;
}

export function isOfKind<Payload, Current>(
  item: QueueItem,
  kind: WriteKind<Payload, unknown, Current>,
): item is QueueItem<Payload, Current> {
  return item.kind === kind.name;
}
