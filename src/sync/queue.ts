import { getWrite } from '@quoin/contract/endpoints/accounts';
import { createTurns, ignore, singleFlight } from '@/lib/tasks';
import type { Written } from '@/services/http/api';
import type { Documents } from '@/services/storage/documents';
import { STORAGE_FULL_MESSAGE } from '@/services/storage/unsentWork';
import { createDoubleTapGuard } from './doubleTap';
import type { Feed } from './feed';
import { createOutcomes, type Submitted } from './outcomes';
import type { QueueItem, Write } from './queueItem';
import { afterAsking, afterFailure, resubmitted, sharesRecordWith, UNTRIED } from './queueRules';
import { createSender, type SenderParts } from './sender';
import { openStoredQueue } from './storedQueue';
import type { WriteKind } from './writeKind';

const REMEMBERED_REPLIES = 20;
const CLOSED_MESSAGE = 'This could not be saved because the session has ended. Sign in again.';

export type { Submitted };

interface QueueParts extends SenderParts {
  kinds: WriteKind[];
  documents: Documents;
  feed: Feed;
}

type AcceptedListener<Payload = unknown, Reply = unknown> = (
  write: Write<Payload>,
  reply: Reply,
) => Promise<unknown>;

export type Queue = Awaited<ReturnType<typeof openQueue>>;

/** The one path of every write: stored on the phone, then sent, then removed. */
export async function openQueue(parts: QueueParts) {
  const { api, connection, clock, context, feed } = parts;
  const { device } = context;
  const stored = await openStoredQueue(parts.documents, context.userId, parts.kinds);
  const { store, kindOf } = stored;
  const inTurn = createTurns();
  const outcomes = createOutcomes(stored, parts);
  const doubleTap = createDoubleTapGuard(clock);
  /** A form that was opened before one of these was accepted still names the version before it. */
  let lately: { item: QueueItem; reply: unknown }[] = [];
  const listeners: { kind: string; listener: AcceptedListener }[] = [];
  /** The items made in this run that have yet to leave the phone. */
  const neverSent = new Set<string>();
  store.subscribe(({ sending }) => sending && neverSent.delete(sending.id));
  let closed = false;

  const release = (item: QueueItem) => kindOf(item).release?.(item, context).catch(ignore);
  const settled = () => inTurn(async () => {});
  const whileOpen = (task: () => Promise<void>) =>
    inTurn(async () => (closed ? undefined : task()));

  const sender = createSender(stored, parts, {
    settled,
    accepted: (item, written) => whileOpen(() => finish(item, written)),
    failed: (item, error) => whileOpen(() => noteFailure(item, error)),
  });

  async function enterReply(item: QueueItem, { reply, position }: Written<unknown>) {
    const changes = await kindOf(item).changes(reply, item, context);
    await feed.enterReply(item.projectId, changes, position);
  }

  async function takeReply(item: QueueItem, { reply, position }: Written<unknown>) {
    const kind = kindOf(item);
    if (kind.advance) {
      lately = [...lately, { item, reply }].slice(-REMEMBERED_REPLIES);
      for (const later of stored.items().filter(sharesRecordWith(item))) {
        const moved =
          later.id !== item.id && later.kind === item.kind && kind.advance(later, item, reply);
        if (moved) await stored.note({ ...later, ...moved });
      }
    }
    for (const { kind: name, listener } of listeners) {
      if (name === item.kind) await listener(item, reply).catch(ignore);
    }
    await enterReply(item, { reply, position }).catch(ignore);
    outcomes.noteReply(item.id, reply);
  }

  /** The item is erased last: killed before that, the app sends it again and gets the same reply. */
  async function finish(item: QueueItem, written: Written<unknown> | undefined) {
    if (written) await takeReply(item, written);
    stored.hide(item.id);
    feed.catchUpIfHeld(item.projectId);
    for (const erased of await stored.retire(item)) await release(erased);
  }

  /** They have waited behind it, so none has been sent as it is. */
  async function takeOutOfLaterWrites(discarded: QueueItem) {
    for (const later of stored.items().filter(sharesRecordWith(discarded))) {
      const isBehind = later.kind === discarded.kind && later.position > discarded.position;
      const payload = isBehind && kindOf(later).without?.(later.payload, discarded.payload);
      if (payload) await stored.note({ ...later, payload });
    }
  }

  async function noteFailure({ id }: QueueItem, error: unknown) {
    const item = stored.find(id);
    if (!item) return;
    const tried = afterFailure(item, kindOf(item), error);
    await stored.note(tried);
    if (tried.state === 'pending' || tried.isOutcomeUnknown) return;
    // The phone's copy of the record, or of the user's role, has proved to be out of date.
    feed.catchUpIfHeld(item.projectId);
  }

  function newItem(kind: WriteKind, { projectId, baseVersion, payload }: Write): QueueItem {
    // Parsing now refuses anything that could not be read back after a restart.
    let write: Write = { projectId, baseVersion, payload: kind.payload.parse(payload) };
    const touching = { kind: kind.name, records: kind.records(write.payload) };
    const isRelated = sharesRecordWith(touching);
    for (const { item, reply } of lately) {
      if (item.kind === kind.name && isRelated(item))
        write = kind.advance?.(write, item, reply) ?? write;
    }
    return {
      ...write,
      ...touching,
      ...UNTRIED,
      id: device.ids.uuid(),
      idempotencyKey: device.ids.uuid(),
      // The time puts it after unreadable items too. The count holds if the clock is set back.
      position: Math.max(clock.now(), (stored.items().at(-1)?.position ?? 0) + 1),
      createdAt: new Date(clock.now()).toISOString(),
    };
  }

  async function add(kind: WriteKind, write: Write, replaces?: string): Promise<Submitted<never>> {
    if (closed) return { status: 'notStored', message: CLOSED_MESSAGE };
    const itemId = await inTurn(async () => {
      const item = newItem(kindOf({ kind: kind.name }), write);
      const old = stored.find(replaces);
      if (old && old.state !== 'pending') {
        return stored.replace(resubmitted(old, item)).then(() => old.id, ignore);
      }
      neverSent.add(item.id);
      return stored.add(item).then(() => item.id, ignore);
    });
    if (!itemId) return { status: 'notStored', message: STORAGE_FULL_MESSAGE };
    sender.run();
    return { status: 'queued', itemId };
  }

  /** Asks the server what became of the writes that were never answered. */
  const settle = singleFlight(async () => {
    for (const item of stored.items().filter(({ isOutcomeUnknown }) => isOutcomeUnknown)) {
      const answer = await api
        .call(getWrite, { params: { key: item.idempotencyKey } })
        .catch(ignore);
      if (!answer) return;
      await whileOpen(async () => {
        if (stored.find(item.id) === item) await stored.note(afterAsking(item, answer.stored));
      });
      sender.run();
    }
  });

  async function retryWhere(isChosen: (item: QueueItem) => boolean) {
    await whileOpen(async () => {
      for (const item of stored.items().filter(isChosen))
        await stored.note({ ...item, ...UNTRIED });
    });
    if (!connection.isOnline()) void connection.check();
    sender.wake();
  }

  return {
    store,
    settle,
    wake() {
      sender.wake();
      void settle();
    },
    mayHaveArrived: ({ id, state, isOutcomeUnknown = false }: QueueItem) =>
      state === 'pending' ? !neverSent.has(id) : isOutcomeUnknown,
    describe: (item: QueueItem) => kindOf(item).describe(item.payload),
    route: (item: QueueItem) => kindOf(item).route(item),

    /**
     * Stores a write and, online, waits a moment for its reply. It takes the place of the item
     * `replaces` if that is failed or in conflict. A pending one may have reached the server
     * already, so the write goes in behind it.
     */
    submit: <Payload, Reply>(
      kind: WriteKind<Payload, Reply>,
      write: Write<NoInfer<Payload>>,
      replaces?: string,
    ) =>
      doubleTap.once<Submitted<Reply>>(JSON.stringify([kind.name, write, replaces]), async () => {
        const added = await add(kind, write, replaces);
        return added.status === 'queued' ? outcomes.waitFor<Reply>(added.itemId) : added;
      }),

    /** The two halves of `submit`, for a caller that must not wait for the reply, or not yet. */
    add: <Payload>(kind: WriteKind<Payload>, write: Write<NoInfer<Payload>>) => add(kind, write),
    outcomeOf: outcomes.waitFor,

    /** Lets an area act on the outcome of another's write, before the item leaves the queue. */
    onAccepted<Payload, Reply>(
      { name }: WriteKind<Payload, Reply>,
      listener: AcceptedListener<Payload, Reply>,
    ) {
      listeners.push({ kind: name, listener: listener as AcceptedListener });
    },

    /** Sends an item again as it is, under the same key, with five new attempts. */
    retry: (id: string) => retryWhere((item) => item.id === id),
    retryAll: () => retryWhere((item) => item.state === 'failed'),

    discard: (id: string) =>
      whileOpen(async () => {
        const item = stored.find(id);
        if (!item) return;
        await takeOutOfLaterWrites(item);
        await stored.erase(id);
        stored.hide(id);
        sender.forget(id);
        doubleTap.forget();
        await release(item);
        // The server may have stored it all the same, if only the reply was lost.
        feed.catchUpIfHeld(item.projectId);
      }),

    async close() {
      closed = true;
      sender.stop();
      await settled();
      store.setState({ items: [], sending: undefined, backoff: undefined, unreadable: 0 });
    },
  };
}
