import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { Card } from './Card';

const PULSE_MS = 900;
const LINE_WIDTHS = ['72%', '55%', '80%', '62%'] as const;

/** The outline of a list that is on its way. */
export function LoadingState({ label = 'Loading' }: { label?: string }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.list, pulse]}>
      {LINE_WIDTHS.map((width) => (
        <Card key={width}>
          <View style={[styles.line, { width }]} />
          <View style={[styles.line, styles.second]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = defineStyles((palette) => ({
  list: { gap: SPACE.md },
  line: { height: 18, borderRadius: RADIUS.badge, backgroundColor: palette.hairline },
  second: { width: '36%', height: 14 },
}));
