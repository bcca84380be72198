import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { keptInFrame, UNZOOMED, scaledAround, type Size } from '@/photos/geometry';
import { SHEET_TIMING } from '@/theme/easing';
import { usePinch } from '../canvas/usePinch';

const DOUBLE_TAP_SCALE = 2.5;
/** A flick counts for as far as it would have gone in this time. */
const FLICK_SECONDS = 0.15;
/** The share of a page that must be dragged to turn it. */
const TURNING_SHARE = 0.25;
/** How far past the first or last photo a drag goes, to show that there is no more. */
const OVERSHOOT = 0.12;

interface Pages {
  index: number;
  count: number;
  frame: Size;
  /** The size of the current photo when it is not enlarged. */
  shown: Size;
  currentId: string | undefined;
  onTurn: (index: number) => void;
}

/** A drag turns the page, or moves the photo once a pinch or a double tap has enlarged it. */
export function usePagerGestures({ index, count, frame, shown, currentId, onTurn }: Pages) {
  const position = useSharedValue(index);
  const zoom = useSharedValue(UNZOOMED);

  useLayoutEffect(() => zoom.set(UNZOOMED), [zoom, currentId, frame.width]);
  useLayoutEffect(() => position.set(withTiming(index, SHEET_TIMING)), [position, index]);

  function zoomedAt(x: number, y: number, scale: number) {
    'worklet';
    const focus = { x: x - frame.width / 2, y: y - frame.height / 2 };
    return keptInFrame(scaledAround(zoom.get(), focus, scale), shown, frame);
  }

  function movedBy(right: number, down: number) {
    'worklet';
    const { scale, x, y } = zoom.get();
    return keptInFrame({ scale, x: x + right, y: y + down }, shown, frame);
  }

  const pinch = usePinch((focus, factor) => {
    'worklet';
    zoom.set(zoomedAt(focus[0], focus[1], zoom.get().scale * factor));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(40)
    .onStart(({ x, y }) => {
      'worklet';
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(zoomedAt(x, y, scale), SHEET_TIMING));
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (zoom.get().scale > 1) zoom.set(movedBy(changeX, changeY));
      else if (numberOfPointers === 1) {
        const dragged = position.get() - changeX / frame.width;
        position.set(clamp(dragged, -OVERSHOOT, count - 1 + OVERSHOOT));
      }
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const flick = velocityX * FLICK_SECONDS;
      const dragged = position.get() - index;
      const reach = dragged - flick / frame.width;
      let page = index;
      if (zoom.get().scale > 1) {
        zoom.set(withTiming(movedBy(flick, velocityY * FLICK_SECONDS), SHEET_TIMING));
      } else if (reach * dragged > 0 && Math.abs(reach) > TURNING_SHARE) {
        page = clamp(index + Math.sign(reach), 0, count - 1);
      }
      position.set(withTiming(page, SHEET_TIMING));
      if (page !== index) scheduleOnRN(onTurn, page);
    });

  return { position, zoom, gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)) };
}
