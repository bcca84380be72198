import { useContext, useRef } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type View } from 'react-native';
import { SIZE } from '@/theme';
import { ScreenScrollContext } from './screenScroll';

/**
 * Keeps the field that has the focus in sight when the keyboard shortens a scroller's frame. Android
 * does that itself. iOS leaves a multiline field, or one under a bar that has risen, where it is.
 */
export function useFocusInView(scrollTo?: (offset: number) => void) {
  const { offset } = useContext(ScreenScrollContext);
  const frame = useRef<View>(null);
  const lastHeight = useRef(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (Platform.OS !== 'ios' || !hasShrunk || !frame.current) return;

    // The measure takes no account of scrolling, and a field outside the frame gives none.
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(frame.current, (_x, top, _width, height) => {
      // The extra room is for the field's error.
      const least = top + height + SIZE.target - layout.height;
      if (least > (offset?.get() ?? 0)) scrollTo?.(least);
    });
  }

  return { frame, onLayout };
}
