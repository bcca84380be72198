import { LABEL_SIZE, PENS, type Figure, type Ink, type Wash } from '@quoin/contract/calcFigure';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONT, usePalette, type Palette } from '@/theme';

/** On a tablet, a drawing as wide as the page would have lettering like a headline. */
const MOST_ENLARGEMENT = 1.4;

function coloursIn(palette: Palette): Record<Ink | Wash, string> {
  return {
    line: palette.text,
    note: palette.neutral,
    load: palette.accent,
    support: palette.success,
    warning: palette.danger,
    paper: palette.card,
    solid: palette.hairline,
    ground: palette.wash.warning,
    loadWash: palette.wash.accent,
  };
}

/** One figure, as wide as its frame allows. A screen reader gets its description instead. */
export const Drawing = memo(function Drawing({ figure }: { figure: Figure }) {
  const { title, description, width, height, shapes, labels } = figure;
  const colours = coloursIn(usePalette());
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${description}`}
      style={[styles.frame, { aspectRatio: width / height, maxWidth: MOST_ENLARGEMENT * width }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} aria-hidden>
        {shapes.map(({ pen, path }, index) => {
          const { stroke, fill, dash, width: strokeWidth } = PENS[pen];
          return (
            <Path
              key={index}
              d={path}
              fill={fill ? colours[fill] : 'none'}
              stroke={stroke && colours[stroke]}
              strokeWidth={strokeWidth}
              strokeDasharray={dash}
              strokeLinejoin="round"
            />
          );
        })}
        {labels.map(({ text, x, y, ink }, index) => (
          <SvgText
            key={index}
            x={x}
            y={y}
            fill={colours[ink]}
            fontFamily={FONT.mono}
            fontSize={LABEL_SIZE}
          >
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } });
