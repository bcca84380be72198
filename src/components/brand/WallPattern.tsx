import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/theme';

/** Courses of stone as on an elevation drawing, fading out above the words of a page. */
export function WallPattern() {
  const palette = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="42%">
        <Defs>
          <Pattern id="courses" width={96} height={80} patternUnits="userSpaceOnUse">
            <Path d="M0 39.5h96M0 79.5h96M24.5 0v40M72.5 40v40" stroke={palette.hairline} />
          </Pattern>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.page} stopOpacity={0} />
            <Stop offset="1" stopColor={palette.page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={palette.wash.accent} opacity={0.6} />
        <Rect width="100%" height="100%" fill="url(#courses)" />
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}
