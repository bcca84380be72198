import axios, { type AxiosAdapter } from 'axios';
import { createHash, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Tokens } from '@quoin/contract/accounts';
import { profileText } from '@/auth/profile';
import { startCore, type Core } from '@/core';
import { systemClock, type Clock } from '@/lib/clock';
import type { BiometricResult, Device, PickedFile, SharedFile } from '@/services/device/device';
import { PROFILE_KEY, REFRESH_TOKEN_SECRET } from '@/services/storage/keys';
import { createMemoryCamera, createMemoryDisk } from './memoryDisk';
import { createMemoryStorage } from './memoryStorage';

const never = () => new Promise<never>(() => {});

interface PhoneOptions {
  serverUrl: string;
  adapter?: AxiosAdapter;
  clock?: Clock;
}

export type Phone = ReturnType<typeof createPhone>;

/** A phone in memory, on which the app's real core can be started, killed and started again. */
export function createPhone({
  serverUrl,
  adapter = axios.getAdapter('http'),
  clock = systemClock,
}: PhoneOptions) {
  const disk = createMemoryDisk(adapter);
  let life = { isOver: true, events: new EventEmitter(), timers: new Set<() => void>() };

  function launch() {
    const { events, timers } = life;
    const own = life;

    // A killed app gets no chance to tidy up: whatever it was waiting for just never comes.
    const mortal =
      (call) =>
      async (...args) => {
        if (!own.isOver) phone.onStep();
        if (own.isOver) return never();
        return call(...args).finally(() => (own.isOver ? never() : undefined));
      };
    const allMortal = (target) =>
      new Proxy(target, { get: (_, method) => mortal((...args) => target[method](...args)) });
    const listen = (event: string) => (listener) => {
      events.on(event, listener);
      return () => void events.off(event, listener);
    };

    const { storage, secrets } = phone;
    const device = {
      storage: {
        keys: mortal(() => storage.keys()),
        get: mortal((key) => storage.get(key)),
        set: mortal((key, value) => storage.set(key, value)),
        remove: mortal((keys) => storage.remove(keys)),
      },
      secrets: {
        get: mortal((key) => secrets.get(key)),
        set: mortal((key, value) => secrets.set(key, value)),
        remove: mortal((key) => secrets.remove([key])),
      },
      biometrics: {
        isAvailable: async () => phone.biometricResult !== 'unavailable',
        prompt: async () => phone.biometricResult,
      },
      signInBrowser: {
        redirectUri: 'quoin://auth',
        open: mortal(async (url) => phone.browse(url)),
        onLink: listen('link'),
      },
      ids: {
        uuid: randomUUID,
        sha256Base64: async (text) => createHash('sha256').update(text).digest('base64'),
      },
      network: {
        adapter: mortal(adapter),
        uploadCounts: 1,
        onChange: listen('network'),
        onForeground: listen('foreground'),
      },
      files: {
        pick: async () => phone.picked.splice(0),
        shareCopy: async (uri, name) =>
          void phone.downloads.push({ name, bytes: disk.bytesAt(uri) } as SharedFile),
        share: async (file) => void phone.downloads.push(file),
        clearDownloads: async () => void phone.downloads.splice(0),
      },
      camera: allMortal(phone.camera),
      openFolder: (place, name) => allMortal(disk.openFolder(place, name)),
      textScale: 1,
    } as Device;

    return startCore(device, serverUrl, {
      now: clock.now,
      after(ms, task) {
        const cancel = own.isOver ? () => {} : clock.after(ms, task);
        timers.add(cancel);
        return cancel;
      },
    });
  }

  const phone = {
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    disk,
    camera: createMemoryCamera(disk),
    /** What the user will choose from the phone's files. */
    picked: [] as PickedFile[],
    downloads: [] as SharedFile[],
    biometricResult: 'success' as BiometricResult,
    /** Plays the user on the sign-in page, and gives the link that it returns by. */
    browse: async (_url: string): Promise<string | null> => null,
    /** Runs before each use of storage or the network: the moments at which a kill matters. */
    onStep: () => {},
    core: undefined as unknown as Core,

    get isRunning() {
      return !life.isOver;
    },
    get session() {
      return phone.core.session.store.getState();
    },
    get workspace() {
      return phone.session.workspace!;
    },
    get items() {
      return phone.workspace.queue.store.getState().items;
    },

    /** Stores a session as signing in does, for the next start to find. */
    async holdSession({ user, refreshToken }: Pick<Tokens, 'user' | 'refreshToken'>) {
      const profile = profileText({ user, biometricsEnabled: false, standing: 'active' });
      await phone.storage.set(PROFILE_KEY, profile);
      await phone.secrets.set(REFRESH_TOKEN_SECRET, refreshToken);
    },

    kill() {
      life.isOver = true;
      life.events.removeAllListeners();
      for (const cancel of life.timers) cancel();
    },

    /** Starts the app, killing it first if it is running. */
    start() {
      phone.kill();
      life = { isOver: false, events: new EventEmitter(), timers: new Set() };
      phone.core = launch();
      return phone.core.session.started;
    },

    openLink: (url: string) => void life.events.emit('link', url),
    changeNetwork: () => void life.events.emit('network'),
    comeToForeground: () => void life.events.emit('foreground'),
  };
  return phone;
}

/** Resolves once a store's state meets the condition. */
export function until<State>(
  store: { getState(): State; subscribe(listener: (state: State) => void): () => void },
  isMet: (state: State) => unknown,
) {
  return new Promise<void>((resolve) => {
    if (isMet(store.getState())) return resolve();
    const unsubscribe = store.subscribe((state) => {
      if (!isMet(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
