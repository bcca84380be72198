import { useEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';

/**
 * Keeps the newest exchange in view from its top, so that a long reply is read from its start.
 * Once the user touches the chat it stays put, until the next question or answer.
 */
export function useNewestInView(newest = '', isAnswered = false) {
  const moment = `${newest} ${isAnswered}`;
  const scroller = useRef<Animated.ScrollView>(null);
  const [touchedAt, setTouchedAt] = useState<string>();
  const [height, setHeight] = useState(0);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const newestHeight = heights[newest];

  useEffect(() => {
    if (touchedAt === moment || !newestHeight) return;
    scroller.current?.scrollTo({ y: height - newestHeight, animated: false });
  }, [moment, touchedAt, height, newestHeight]);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => scroller.current?.scrollToEnd());
    return () => shown.remove();
  }, []);

  return {
    scroller,
    chatProps: {
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height),
      onStartShouldSetResponderCapture() {
        setTouchedAt(moment);
        return false;
      },
    },
    measure(id: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
      setHeights((others) => ({ ...others, [id]: layout.height }));
    },
  };
}
