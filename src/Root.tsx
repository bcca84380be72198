import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Core } from '@/core';
import { CoreProvider } from '@/CoreProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';

void preventAutoHideAsync();

const routes = require.context('./app');

export function Root({ core }: { core: Core }) {
  return (
    <CoreProvider core={core}>
      <ThemeProvider textScale={core.device.textScale}>
        <ExpoRoot context={routes} />
      </ThemeProvider>
    </CoreProvider>
  );
}
