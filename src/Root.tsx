import { ExpoRoot } from 'expo-router';

const routes = require.context('./app');

export function Root() {
  return <ExpoRoot context={routes} />;
}
