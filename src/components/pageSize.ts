import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/theme';

export const PaneWidthContext = createContext<number | undefined>(undefined);

/** The window's width, or on a tablet that of the screen's own part of it. */
export function usePaneWidth() {
  const { width } = useWindowDimensions();
  return useContext(PaneWidthContext) ?? width;
}

/** The margin at each side of the page. On a tablet it grows, to keep content in the middle. */
export function useGutter() {
  const width = usePaneWidth();
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right, (width - SIZE.content) / 2) + SPACE.lg;
}

export function usePageWidth() {
  return usePaneWidth() - 2 * useGutter();
}

const SHORT_SCREEN = 700;

export function useShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN;
}
