import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SIZE, usePalette } from '@/theme';
import { Icon } from './Icon';

/** Shows that a sideways scroller goes on past this edge, even where its items happen to fit. */
export function MoreCue({ edge }: { edge: 'left' | 'right' }) {
  const { page } = usePalette();
  const fade = useId();
  return (
    <View aria-hidden style={[styles.cue, styles[edge]]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={fade}>
            <Stop offset="0" stopColor={page} stopOpacity={0} />
            <Stop offset="0.6" stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${fade})`} />
      </Svg>
      <Icon name="chevron-forward" size={18} tone="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIZE.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0, transform: [{ scaleX: -1 }] },
  right: { right: 0 },
});
