import { isLinkTo } from '@/auth/signInFlow';
import type { SignInBrowser } from '@/services/device/device';

const LINKS = 'quoin-dev-links';
const redirectUri = `${location.origin}/auth`;
const launchedBy = location.href;

/**
 * Does what a phone does with the sign-in link: hands it to the running app and gives true, or
 * gives false where the app must start in this window.
 */
export async function handLinkToRunningApp() {
  if (!isLinkTo(redirectUri, launchedBy)) return false;
  const { held } = await navigator.locks.query();
  if (!held?.some(({ name }) => name === LINKS)) {
    history.replaceState(null, '', '/');
    return false;
  }
  new BroadcastChannel(LINKS).postMessage(launchedBy);
  window.close();
  return true;
}

export const browserSignIn: SignInBrowser = {
  redirectUri,

  // The server's pages cut a popup off from its opener, so the link comes back through `onLink`.
  async open(url) {
    if (!window.open(url, '_blank', 'popup,width=420,height=720')) {
      throw new Error('The browser blocked the popup.');
    }
    return null;
  },

  onLink(listener) {
    listener(launchedBy);
    const channel = new BroadcastChannel(LINKS);
    channel.onmessage = ({ data }) => listener(data);
    // Held until this page goes, as the sign that the app is running.
    void navigator.locks.request(LINKS, { mode: 'shared' }, () => new Promise(() => {}));
    return () => channel.close();
  },
};
