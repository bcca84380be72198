import { useContext, useRef, type RefObject } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { SIZE } from '@/theme';
import { ScreenScrollContext } from './screenScroll';

/**
 * Keeps the field that has the focus in sight when the keyboard shortens a scroller. Android does
 * that itself. iOS leaves a multiline field, or one under a bar that has risen, where it is.
 */
export function useFocusInView(scroller: RefObject<Animated.ScrollView | null>) {
  const { offset, headerHeight } = useContext(ScreenScrollContext);
  const content = useRef<View>(null);
  const lastHeight = useRef(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (Platform.OS !== 'ios' || !hasShrunk || !content.current) return;

    // A field outside the scroller, such as one in a sheet, gives no measure.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        // The extra room is for the field's error.
        const y = headerHeight + top + height + SIZE.target - layout.height;
        if (y > (offset?.get() ?? 0)) scroller.current?.scrollTo({ y });
      },
    );
  }

  return { content, onLayout };
}
