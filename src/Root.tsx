import { ExpoRoot } from 'expo-router';
import type { Core } from '@/services/core';
import { CoreProvider } from '@/services/CoreProvider';

const routes = require.context('./app');

export function Root({ core }: { core: Core }) {
  return (
    <CoreProvider core={core}>
      <ExpoRoot context={routes} />
    </CoreProvider>
  );
}
