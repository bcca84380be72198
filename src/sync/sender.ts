import type { Clock } from '@/lib/clock';
import { ignore } from '@/lib/tasks';
import type { Api, Written } from '@/services/http/api';
import { isApiError } from '@/services/http/apiError';
import type { Connection } from '@/services/http/connection';
import type { QueueItem } from './queueItem';
import { backoffMs, isSavedAlready, sendable } from './queueRules';
import type { StoredQueue } from './storedQueue';
import type { WriteContext } from './writeKind';

export interface SenderParts {
  api: Api;
  connection: Connection;
  clock: Clock;
  context: WriteContext;
}

interface Results {
  /** Resolves once no change to the queue is half made. */
  settled(): Promise<void>;
  /** `written` is undefined where the server holds the write, but its reply is not to be had. */
  accepted(item: QueueItem, written: Written<unknown> | undefined): Promise<void>;
  failed(item: QueueItem, error: unknown): Promise<void>;
}

/** Sends the queue's items one at a time, first in first out, whenever there is a connection. */
export function createSender(
  stored: StoredQueue,
  { api, connection, clock, context }: SenderParts,
  results: Results,
) {
  const { store } = stored;
  let request = new AbortController();
  let cancelBackoff = ignore;
  let isRunning = false;
  let stopped = false;

  async function send(item: QueueItem) {
    request = new AbortController();
    const options = { idempotencyKey: item.idempotencyKey, signal: request.signal };
    const onProgress = (progress: number) => store.setState({ sending: { id: item.id, progress } });
    onProgress(0);
    let position = 0;
    function replyIn<Reply>(written: Written<Reply>) {
      position ||= written.position;
      return written.reply;
    }
    const reply = await stored.kindOf(item).send(item, {
      ...context,
      call: (endpoint, call) => api.write(endpoint, { ...call, ...options }).then(replyIn),
      upload: (endpoint, call, attach) =>
        api.upload(endpoint, { ...call, ...options }, { attach, onProgress }).then(replyIn),
    });
    return { reply, position };
  }

  async function readBack(item: QueueItem) {
    try {
      const reply = await stored.kindOf(item).readBack?.(item, api);
      // Its place in the log is not known, so whatever the feed brings wins.
      return reply === undefined ? undefined : { reply, position: 0 };
    } catch (error) {
      if (isApiError(error, 'refused')) return undefined;
      throw error;
    }
  }

  async function attempt(item: QueueItem) {
    const wasServerThere = connection.watch();
    let written: Written<unknown> | undefined;
    try {
      written = await send(item).catch((error: unknown) => {
        if (isSavedAlready(error)) return readBack(item);
        throw error;
      });
    } catch (error) {
      // Neither waiting for sign-in nor being offline uses up an attempt.
      if (isApiError(error, 'unauthorised')) stopped = true;
      if (stopped || request.signal.aborted) return;
      if (isApiError(error, 'unreachable') && !(await wasServerThere())) return;
      await results.failed(item, error);
      const tried = stored.find(item.id);
      if (tried?.state === 'pending' && !stopped) backOff(tried);
      return;
    }
    await results.accepted(item, written);
  }

  function backOff({ id, attempts }: QueueItem) {
    const ms = backoffMs(attempts);
    cancelBackoff();
    cancelBackoff = clock.after(ms, wake);
    store.setState({ backoff: { id, until: clock.now() + ms } });
  }

  async function run() {
    if (isRunning) return;
    isRunning = true;
    try {
      for (;;) {
        await results.settled();
        if (stopped || !connection.isOnline()) return;
        const [item] = sendable(stored.items());
        if (!item || item.id === store.getState().backoff?.id) return;
        await attempt(item);
        store.setState({ sending: undefined });
      }
    } finally {
      isRunning = false;
    }
  }

  /** Sends now, without waiting out a backoff. */
  function wake() {
    cancelBackoff();
    store.setState({ backoff: undefined });
    void run();
  }

  return {
    run: () => void run(),
    wake,

    /** Gives up on an item that has left the queue, and goes on with the rest. */
    forget(id: string) {
      const { sending, backoff } = store.getState();
      if (sending?.id === id) request.abort();
      if (backoff?.id === id) wake();
      else void run();
    },

    stop() {
      stopped = true;
      cancelBackoff();
      request.abort();
    },
  };
}
