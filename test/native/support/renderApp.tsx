import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import type { Core } from '@/core';
import { CoreProvider } from '@/CoreProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';

// Jest's own screen is a tablet's, which would leave the platform's stack untested.
Dimensions.set({
  window: Dimensions.get('window'),
  screen: { ...Dimensions.get('screen'), width: 390, height: 844 },
});

/** Draws the app's real routes over a core, as `Root` does. It turns on fake timers. */
export function renderApp(core: Core, initialUrl = '/') {
  return renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <CoreProvider core={core}>
        <ThemeProvider>{children}</ThemeProvider>
      </CoreProvider>
    ),
  });
}
