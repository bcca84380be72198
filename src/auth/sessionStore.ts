import type { User } from '@quoin/contract/accounts';
import { createStore } from 'zustand/vanilla';
import type { Workspace } from '@/sync/workspace';

export interface SessionState {
  status: 'starting' | 'signedOut' | 'locked' | 'signedIn';
  /** Who is signed in, or whose session is locked or has expired. */
  user: User | undefined;
  /** Why Sign-in or Unlock is showing, or what went wrong there. */
  notice: string | undefined;
  /** The sign-in page has returned, and its code is being exchanged. */
  isSigningIn: boolean;
  /** Sign-in is showing, but a stored session could still be unlocked. */
  canUnlock: boolean;
  biometricsEnabled: boolean;
  /** The user has just signed in, on a phone that could use biometrics and does not. */
  offerBiometrics: boolean;
  /** Stays, closed and empty, when a session ends, so that a screen on its way out can render. */
  workspace: Workspace | undefined;
}

export const NO_SESSION = {
  status: 'signedOut',
  user: undefined,
  notice: undefined,
  isSigningIn: false,
  canUnlock: false,
  biometricsEnabled: false,
  offerBiometrics: false,
} satisfies Partial<SessionState>;

export function createSessionStore() {
  return createStore<SessionState>(() => ({
    ...NO_SESSION,
    status: 'starting',
    workspace: undefined,
  }));
}
