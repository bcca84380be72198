import { APP_REDIRECT_URI } from '@quoin/contract/accounts';
import { isLinkTo } from '@/auth/signInFlow';

/** The sign-in link is the session's to follow. It names no screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isLinkTo(APP_REDIRECT_URI, path)) return path;
  return initial ? '/' : null;
}
