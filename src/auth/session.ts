import type { Tokens } from '@quoin/contract/accounts';
import { createTurns, ignore, singleFlight } from '@/lib/tasks';
import { ApiError, isApiError } from '@/services/http/apiError';
import type { Services } from '@/services/services';
import { PROFILE_KEY, REFRESH_TOKEN_SECRET } from '@/services/storage/keys';
import { openWorkspace, type Area } from '@/sync/workspace';
import { signOutCleanUps } from './cleanUps';
import { createCredentials, type Credentials } from './credentials';
import { readProfile, writeProfile, type Profile } from './profile';
import { createSessionStore, NO_SESSION, type SessionState } from './sessionStore';
import { createSignInFlow } from './signInFlow';
import { afterSetback } from './unlockRules';

const NOTICES = {
  expired: new ApiError('unauthorised').message,
  offline: 'Signing in needs a connection. Try again when you have one.',
  noBrowser: 'The sign-in page could not be opened. Check that this phone has a browser.',
  notFinished: 'Signing in did not finish. Try again.',
  unreadable: 'Quoin could not read its storage. Close the app and open it again, or sign in.',
};

export type Session = ReturnType<typeof createSession>;

/** Who is using the app. Only a 401 from refresh, or the user's own choice, ends a session. */
export function createSession(services: Services, areas: Area[]) {
  const { device, http } = services;
  const { storage, secrets, biometrics } = device;
  const store = createSessionStore();
  const flow = createSignInFlow(services);
  const inTurn = createTurns();
  let profile: Profile | undefined;
  let credentials: Credentials | undefined;
  let failures = 0;

  const is = (status: SessionState['status']) => store.getState().status === status;

  function show(status: SessionState['status'], more?: Partial<SessionState>) {
    const { user, biometricsEnabled = false } = profile ?? {};
    store.setState({ ...NO_SESSION, status, user, biometricsEnabled, ...more });
  }

  /** A full phone still lets the user in, for this run. */
  async function remember(next: Profile) {
    profile = next;
    await writeProfile(storage, next).catch(ignore);
  }

  function newCredentials() {
    const created = createCredentials(services, () => void inTurn(() => expire(created)));
    credentials = created;
    return created;
  }

  async function enter({ user }: Profile, held = newCredentials(), offerBiometrics = false) {
    const workspace = await openWorkspace(user, held, services, areas).catch(ignore);
    failures = 0;
    if (workspace) show('signedIn', { workspace, offerBiometrics });
    else show('signedOut', { notice: NOTICES.unreadable });
  }

  async function begin(tokens: Tokens) {
    const { user } = tokens;
    const biometricsEnabled = profile?.user.id === user.id && profile.biometricsEnabled;
    const next: Profile = { user, biometricsEnabled, standing: 'active' };
    // In this order, a kill never leaves one user's profile beside another's token.
    await storage.remove([PROFILE_KEY]);
    await secrets.remove(REFRESH_TOKEN_SECRET);
    const held = newCredentials();
    await held.adopt(tokens);
    await remember(next);
    await enter(next, held, !biometricsEnabled && (await biometrics.isAvailable()));
  }

  async function expire(refused: Credentials) {
    if (refused !== credentials || !profile) return;
    show('signedOut', { notice: NOTICES.expired });
    await remember({ ...profile, standing: 'expired' });
    await store.getState().workspace?.close();
    await secrets.remove(REFRESH_TOKEN_SECRET).catch(ignore);
  }

  async function erase({ user }: Profile) {
    const results = await Promise.allSettled(
      signOutCleanUps(areas).map(async (cleanUp) => cleanUp(device, user.id)),
    );
    const isClean = results.every(({ status }) => status === 'fulfilled');
    if (isClean) await storage.remove([PROFILE_KEY]).catch(ignore);
    profile = undefined;
    show('signedOut');
  }

  async function start() {
    profile = await readProfile(storage);
    if (!profile) {
      // The iOS keychain outlives an uninstall.
      await secrets.remove(REFRESH_TOKEN_SECRET).catch(ignore);
      show('signedOut');
    } else if (profile.standing === 'leaving') await erase(profile);
    else if (profile.standing === 'expired') show('signedOut', { notice: NOTICES.expired });
    else if (profile.biometricsEnabled) show('locked');
    else await enter(profile);
  }

  /** Finishes signing in if the link is the answer to this phone's attempt, and else does nothing. */
  function followLink(url: string) {
    return inTurn(async () => {
      const grant = is('signedIn') ? undefined : await flow.claim(url);
      if (!grant) return;
      const canUnlock = profile?.standing === 'active' && profile.biometricsEnabled;
      show('signedOut', { isSigningIn: true });
      try {
        await begin(await flow.exchange(grant));
      } catch (error) {
        const isOffline = isApiError(error, 'unreachable') && !(await http.connection.check());
        show('signedOut', { notice: isOffline ? NOTICES.offline : NOTICES.notFinished, canUnlock });
      }
    });
  }

  http.connection.store.subscribe(({ online }) => {
    if (online && store.getState().notice === NOTICES.offline)
      store.setState({ notice: undefined });
  });

  return {
    store,
    /** Resolves once the status is no longer `starting`. */
    started: inTurn(() => start().catch(() => show('signedOut', { notice: NOTICES.unreadable }))),
    followLink,

    signIn: singleFlight(async () => {
      const isReachable = http.connection.isOnline() || (await http.connection.check());
      if (!isReachable) return store.setState({ notice: NOTICES.offline });
      const link = await flow.openPage().catch(() => store.setState({ notice: NOTICES.noBrowser }));
      if (link) await followLink(link);
    }),

    /** Runs the biometric prompt: on Unlock, or on Sign-in while `canUnlock`. */
    unlock: singleFlight(() =>
      inTurn(async () => {
        if (!profile || !(is('locked') || store.getState().canUnlock)) return;
        const result = await biometrics.prompt('Unlock Quoin');
        if (result === 'success') return enter(profile);
        const { notice, fallBack, failures: count } = afterSetback(result, failures);
        failures = count;
        if (fallBack) show('signedOut', { notice, canUnlock: true });
        else if (is('locked')) show('locked', { notice });
      }),
    ),

    /** Leaves Unlock for Sign-in. The stored session stays. */
    skipUnlock() {
      if (is('locked')) show('signedOut', { canUnlock: true });
    },

    /** Also answers the offer. Turning it on takes a successful prompt. Says whether it was done. */
    setBiometrics: (enabled: boolean) =>
      inTurn(async () => {
        store.setState({ offerBiometrics: false });
        if (!profile || !is('signedIn')) return false;
        const result = enabled ? await biometrics.prompt('Enable biometric unlock') : 'success';
        if (result !== 'success') return false;
        const next = { ...profile, biometricsEnabled: enabled };
        await writeProfile(storage, next);
        profile = next;
        store.setState({ biometricsEnabled: enabled });
        return true;
      }).catch(() => false),

    /** Drops the user's queue with everything else of theirs, so ask first. */
    signOut: () =>
      inTurn(async () => {
        if (!profile || !is('signedIn')) return;
        const leaving: Profile = { ...profile, standing: 'leaving' };
        await remember(leaving);
        await store.getState().workspace?.close();
        await credentials?.revoke();
        await erase(leaving);
      }),
  };
}
