import type { Point } from '@quoin/contract/points';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { REACH } from '@/lib/nearness';
import { keptInFrame, toScreen, zoomedAt, type Placing, type Stage } from '@/lib/viewport';
import { SHEET_TIMING } from '@/theme/easing';
import type { CanvasTool } from './tool';
import { usePinch } from './usePinch';
import { useTouches } from './useTouches';

const DOUBLE_TAP_ZOOM = 3;
const DOUBLE_TAP_MS = 250;
const HOLD_MS = 300;
/** A gloved finger rolls this far in a tap. */
const TAP_SLOP = 10;
/** A flick carries on for as far as it would have gone in this time. */
const FLICK_SECONDS = 0.15;
const FLICK_TIMING = { ...SHEET_TIMING, duration: 450 };
const NOTHING = -1;

/** Moves and zooms on the UI thread, and hands the tool whatever one finger does with it. */
export function useCanvasGestures(stage: Stage, placing: SharedValue<Placing>, tool: CanvasTool) {
  const { drag, onTap, onMove, onLift } = useTouches(stage.surface, tool);
  const { does } = tool;
  const points = tool.does === 'place' ? tool.points : [];
  const from = useSharedValue<Point>([0, 0]);
  /** Which point the finger holds. */
  const held = useSharedValue(NOTHING);

  function pointUnderFinger() {
    'worklet';
    const distances = points.map((point) => {
      const at = toScreen(placing.get(), point);
      return Math.hypot(at[0] - from.get()[0], at[1] - from.get()[1]);
    });
    return distances.indexOf(Math.min(REACH, ...distances));
  }

  function moveTool({ x, y }: { x: number; y: number }) {
    'worklet';
    const to: Point = [x, y];
    scheduleOnRN(onMove, { from: from.get(), to, placing: placing.get(), index: held.get() });
  }

  function liftTool(isMeant: boolean) {
    'worklet';
    if (held.get() !== NOTHING) scheduleOnRN(onLift, isMeant, placing.get().scale);
    held.set(NOTHING);
  }

  function movedBy(right: number, down: number) {
    'worklet';
    const { scale, x, y } = placing.get();
    return keptInFrame(stage, { scale, x: x + right, y: y + down });
  }

  const pinch = usePinch((focus, factor) => {
    'worklet';
    const now = placing.get();
    placing.set(zoomedAt(stage, now, focus, now.scale * factor));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y }) => {
      'worklet';
      from.set([x, y]);
    })
    .onStart(() => {
      'worklet';
      held.set(does === 'draw' ? 0 : pointUnderFinger());
    })
    .onChange((event) => {
      'worklet';
      if (event.numberOfPointers > 1) liftTool(false);
      if (held.get() === NOTHING) placing.set(movedBy(event.changeX, event.changeY));
      else moveTool(event);
    })
    .onEnd(({ velocityX, velocityY }, isMeant) => {
      'worklet';
      if (held.get() !== NOTHING) return liftTool(isMeant);
      const rest = movedBy(velocityX * FLICK_SECONDS, velocityY * FLICK_SECONDS);
      placing.set(withTiming(rest, FLICK_TIMING));
    });

  const hold = Gesture.Pan()
    .enabled(does === 'place')
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onStart((event) => {
      'worklet';
      from.set([event.x, event.y]);
      const index = pointUnderFinger();
      held.set(index === NOTHING ? points.length : index);
      moveTool(event);
    })
    .onChange(moveTool)
    .onEnd((_event, isMeant) => {
      'worklet';
      liftTool(isMeant);
    });

  const doubleTap = Gesture.Tap()
    .enabled(does === 'tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(2 * REACH)
    .onStart(({ x, y }) => {
      'worklet';
      const now = placing.get();
      const scale = now.scale > stage.maxScale / 2 ? 0 : now.scale * DOUBLE_TAP_ZOOM;
      placing.set(withTiming(zoomedAt(stage, now, [x, y], scale), SHEET_TIMING));
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      'worklet';
      const at: Point = [x, y];
      scheduleOnRN(onTap, at, placing.get());
    });

  const gesture = Gesture.Race(
    hold,
    Gesture.Simultaneous(pinch, pan),
    Gesture.Exclusive(doubleTap, tap),
  );
  return { gesture, drag };
}
