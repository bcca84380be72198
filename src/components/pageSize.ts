import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/theme';

/** The margin at each side of the page. On a tablet it grows, to keep content in the middle. */
export function useGutter() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right, (width - SIZE.content) / 2) + SPACE.lg;
}

export function usePageWidth() {
  return useWindowDimensions().width - 2 * useGutter();
}

const SHORT_SCREEN = 700;

export function useShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN;
}
