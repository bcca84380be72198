import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SPACE } from '@/theme';
import { QUICK_TIMING } from '@/theme/easing';

/** Rises into place when it mounts. It is never faded, so it can be read from the first frame. */
export function Appear({ style, ...props }: ViewProps) {
  const offset = useSharedValue<number>(SPACE.md);
  useEffect(() => offset.set(withTiming(0, QUICK_TIMING)), [offset]);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, rise]} {...props} />;
}
