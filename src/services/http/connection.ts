import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/lib/clock';
import { ignore } from '@/lib/tasks';
import { ApiError } from './apiError';

const FIRST_RECHECK_MS = 1000;
const LONGEST_RECHECK_MS = 15_000;

export type Connection = ReturnType<typeof createConnection>;

/** Knows whether our own server can be reached, and keeps asking while it cannot. */
export function createConnection(isHealthy: () => Promise<boolean>, clock: Clock) {
  const store = createStore(() => ({ online: true }));
  let latestProbe: Promise<boolean> | undefined;
  let recheckMs = FIRST_RECHECK_MS;
  let cancelRecheck = ignore;
  let stopped = false;

  function settle(online: boolean) {
    latestProbe = undefined;
    cancelRecheck();
    if (stopped) return;
    if (!online) cancelRecheck = clock.after(recheckMs, probe);
    recheckMs = online ? FIRST_RECHECK_MS : Math.min(2 * recheckMs, LONGEST_RECHECK_MS);
    if (online !== store.getState().online) store.setState({ online });
  }

  /** Asks afresh. Newer evidence overrules a probe that is still hanging on a dead network. */
  function probe() {
    const started: Promise<boolean> = isHealthy().then((online) => {
      if (latestProbe === started) settle(online);
      return latestProbe ?? store.getState().online;
    });
    latestProbe = started;
    return started;
  }

  /** As `probe`, but shares one that is under way. */
  const check = () => latestProbe ?? probe();

  return {
    store,
    isOnline: () => store.getState().online,
    probe,
    check,
    /** Fails at once where a request would only hang. */
    requireOnline() {
      if (store.getState().online) return;
      void check();
      throw new ApiError('unreachable');
    },
    /** Returns a way to ask, after a request has failed, whether the server was there throughout. */
    watch() {
      const before = store.getState();
      const isUnbroken = () => before.online && store.getState() === before;
      return async () => isUnbroken() && (await check()) && isUnbroken();
    },
    noteAnswer: () => settle(true),
    stop() {
      stopped = true;
      cancelRecheck();
    },
  };
}
