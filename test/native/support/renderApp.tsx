import { renderRouter } from 'expo-router/testing-library';
import type { Core } from '@/core';
import { CoreProvider } from '@/CoreProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { runOn } from './deviceScreen';

/** Draws the app's real routes over a core, as `Root` does. It turns on fake timers. */
export function renderApp(core: Core, initialUrl = '/') {
  runOn('phone');
  return renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <CoreProvider core={core}>
        <ThemeProvider>{children}</ThemeProvider>
      </CoreProvider>
    ),
  });
}
