import type { Point } from '@quoin/contract/points';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useThrottledCallback } from 'use-debounce';
import {
  fittingScale,
  keptInFrame,
  lookingAt,
  middleOf,
  showing,
  toSurface,
  zoomedAt,
  type Stage,
} from '@/lib/viewport';
import { SHEET_TIMING } from '@/theme/easing';

const REDRAW_MS = 120;

/** `placing` follows the fingers on the UI thread. `drawn` follows it a few times a second. */
export function usePlacing(stage: Stage, focus: Point[]) {
  const [drawn, setDrawn] = useState(() => showing(stage, focus));
  const placing = useSharedValue(drawn);
  const redraw = useThrottledCallback(setDrawn, REDRAW_MS, { leading: false });
  useAnimatedReaction(
    () => placing.get(),
    ({ scale, x, y }) => scheduleOnRN(redraw, { scale, x, y }),
  );

  const sought = focus.join();
  const earlier = useRef({ stage, sought });
  const adjust = useEffectEvent(() => {
    const before = earlier.current;
    const now = placing.get();
    earlier.current = { stage, sought };
    if (sought && sought !== before.sought)
      placing.set(withTiming(showing(stage, focus), SHEET_TIMING));
    else if (now.scale <= fittingScale(before.stage)) placing.set(showing(stage, []));
    // A bar that grows must not move the drawing under the finger.
    else if (stage.frame.width === before.stage.frame.width) placing.set(keptInFrame(stage, now));
    else placing.set(lookingAt(stage, toSurface(now, middleOf(before.stage.frame)), now.scale));
  });
  useLayoutEffect(() => adjust(), [stage.frame.width, stage.frame.height, sought]);

  function zoomBy(factor: number) {
    const now = placing.get();
    const next = zoomedAt(stage, now, middleOf(stage.frame), now.scale * factor);
    placing.set(withTiming(next, SHEET_TIMING));
  }

  return { placing, drawn, zoomBy };
}
