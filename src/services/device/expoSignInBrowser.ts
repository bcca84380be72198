import { APP_REDIRECT_URI } from '@quoin/contract/accounts';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import type { SignInBrowser } from './device';

export const expoSignInBrowser: SignInBrowser = {
  redirectUri: APP_REDIRECT_URI,

  async open(url) {
    const result = await WebBrowser.openAuthSessionAsync(url, APP_REDIRECT_URI, {
      // The page needs no cookies of Safari's, so iOS need not ask to share them.
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },

  onLink(listener) {
    const launchedBy = Linking.getLinkingURL();
    if (launchedBy) listener(launchedBy);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
