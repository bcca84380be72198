import { Stack } from 'expo-router';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { usePalette } from '@/theme';
import { Panes } from './Panes';

const SHORTEST_TABLET_SIDE = 600;

function isOnTablet() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= SHORTEST_TABLET_SIDE;
}

/** A phone has the platform's own stack. The choice is made once, as a change would restart every screen. */
export function Screens() {
  const palette = usePalette();
  const [hasPanes] = useState(isOnTablet);
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
      layout={hasPanes ? (parts) => <Panes {...parts} /> : undefined}
    />
  );
}
