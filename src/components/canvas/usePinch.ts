import type { Point } from '@quoin/contract/points';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

/** `zoom` is a worklet. The fingers give its focus, since on the web `focalY` ignores the view. */
export function usePinch(zoom: (focus: Point, factor: number) => void) {
  const focus = useSharedValue<Point>([0, 0]);

  function follow({ allTouches }: GestureTouchEvent) {
    'worklet';
    const one = allTouches[0];
    const other = allTouches[1];
    if (one && other) focus.set([(one.x + other.x) / 2, (one.y + other.y) / 2]);
  }

  return Gesture.Pinch()
    .onTouchesDown(follow)
    .onTouchesMove(follow)
    .onChange(({ scaleChange, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) zoom(focus.get(), scaleChange);
    });
}
