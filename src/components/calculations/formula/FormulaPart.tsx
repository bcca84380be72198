import type { Part } from '@quoin/contract/calcFormula';
import { splitSubscripts } from '@quoin/contract/calcTrace';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { defineStyles, usePalette, useTextScale } from '@/theme';

const SIGNS = {
  root: 'M0.5 13L2.5 12L5 19L10 0',
  open: 'M8 0Q-2 10 8 20',
  close: 'M2 0Q12 10 2 20',
};

/** Stretches to the height of what stands beside it. */
function TallSign({ sign }: { sign: keyof typeof SIGNS }) {
  const styles = useStyles();
  return (
    <View style={styles.sign}>
      <Svg
        style={styles.cover}
        width="100%"
        height="100%"
        viewBox="0 0 10 20"
        preserveAspectRatio="none"
      >
        <Path
          d={SIGNS[sign]}
          fill="none"
          stroke={usePalette().text}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

/** Small type, above or below the line. */
function Script({ text, place }: { text: string; place: 'power' | 'subscript' }) {
  const scale = useTextScale();
  const size = { fontSize: Math.max(10, 12 * scale), lineHeight: 14 * scale };
  return <Text style={[size, useStyles()[place]]}>{text}</Text>;
}

export function FormulaPart({ part }: { part: Part }) {
  const styles = useStyles();
  if (typeof part === 'string') {
    return (
      <View style={styles.row}>
        {splitSubscripts(part).map(({ text, subscript }, index) =>
          subscript ? (
            <Script key={index} text={text} place="subscript" />
          ) : (
            <Text key={index}>{text}</Text>
          ),
        )}
      </View>
    );
  }
  switch (part.kind) {
    case 'row':
      return (
        <View style={styles.row}>
          {part.parts.map((each, index) => (
            <FormulaPart key={index} part={each} />
          ))}
        </View>
      );
    case 'fraction':
      return (
        <View style={styles.fraction}>
          <FormulaPart part={part.over} />
          <View style={styles.bar} />
          <FormulaPart part={part.under} />
        </View>
      );
    case 'root':
      return (
        <View style={styles.row}>
          <TallSign sign="root" />
          <View style={styles.underRoot}>
            <FormulaPart part={part.of} />
          </View>
        </View>
      );
    case 'brackets':
      return (
        <View style={styles.row}>
          <TallSign sign="open" />
          <FormulaPart part={part.of} />
          <TallSign sign="close" />
        </View>
      );
    case 'power':
      return <Script text={part.text} place="power" />;
  }
}

const useStyles = defineStyles(({ text }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  fraction: { alignItems: 'center', paddingHorizontal: 2 },
  bar: { alignSelf: 'stretch', height: 1, marginVertical: 2, backgroundColor: text },
  sign: { alignSelf: 'stretch', width: 10 },
  cover: { position: 'absolute' },
  underRoot: { paddingHorizontal: 2, borderTopWidth: 1, borderColor: text },
  power: { alignSelf: 'flex-start' },
  subscript: { alignSelf: 'flex-end' },
}));
