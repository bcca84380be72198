import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { SchemeContext } from './styles';
import { TextScaleContext } from './textScale';

interface ThemeProviderProps {
  /** Takes the place of the system's font scale, where there is none to read. */
  fontScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ fontScale, children }: ThemeProviderProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const system = useWindowDimensions();
  return (
    <SchemeContext value={scheme}>
      <TextScaleContext value={fontScale ?? system.fontScale}>{children}</TextScaleContext>
    </SchemeContext>
  );
}
