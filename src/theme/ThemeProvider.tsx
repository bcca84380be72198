import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES } from './palettes';
import { SchemeContext } from './styles';
import { TextScaleContext } from './textScale';

interface ThemeProviderProps {
  /** Enlarges text on top of the system's font scale, which a browser does not report. */
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ textScale = 1, children }: ThemeProviderProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();

  // The window's own colour shows behind the keyboard and while the phone turns.
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style="auto" />
      <TextScaleContext value={fontScale * textScale}>{children}</TextScaleContext>
    </SchemeContext>
  );
}
