import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import type { Network } from './device';

export function createExpoNetwork(serverUrl: string): Network {
  // Left alone, NetInfo probes a Google host. The app asks its own server, and only when in doubt.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  return {
    // Only XMLHttpRequest streams a file from its address and reports an upload's progress.
    adapter: 'xhr',
    // React Native's ProgressRequestBody counts each block, and then each byte of it again.
    uploadCounts: Platform.OS === 'android' ? 2 : 1,
    onChange: (listener) => NetInfo.addEventListener(() => listener()),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
