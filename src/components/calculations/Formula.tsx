import { setFormula, type Part } from '@quoin/contract/calcFormula';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { defineStyles, usePalette } from '@/theme';
import { Notation } from './Notation';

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

const LONGEST_UNBROKEN = 10;

function FormulaPart({ part }: { part: Part }) {
  const styles = useStyles();
  if (typeof part === 'string') {
    // A sign or a short name keeps its width, and its longer neighbour wraps.
    return (
      <View style={part.length > LONGEST_UNBROKEN && styles.row}>
        <Notation>{part}</Notation>
      </View>
    );
  }
  switch (part.kind) {
    case 'row':
      return (
        <View style={[styles.row, part.wraps && styles.wraps]}>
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
      return (
        <View style={styles.power}>
          <Notation small>{part.text}</Notation>
        </View>
      );
  }
}

/** `symbol = formula`, with its fractions stacked and its roots drawn. It wraps between terms. */
export function Formula({ symbol, formula }: { symbol?: string; formula: string }) {
  const right: Part = { kind: 'row', parts: ['=\u00a0', setFormula(formula)], wraps: false };
  const parts = symbol ? [`${symbol}\u00a0`, right] : [right];
  return (
    <View accessible role="math" aria-label={`${symbol ?? ''} = ${formula}`.trim()}>
      <FormulaPart part={{ kind: 'row', parts, wraps: true }} />
    </View>
  );
}

const useStyles = defineStyles(({ text }) => ({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  wraps: { flexWrap: 'wrap', rowGap: 2 },
  fraction: { alignItems: 'center', flexShrink: 1, maxWidth: '100%', paddingHorizontal: 2 },
  bar: { alignSelf: 'stretch', height: 1, marginVertical: 2, backgroundColor: text },
  sign: { alignSelf: 'stretch', width: 10 },
  cover: { position: 'absolute' },
  underRoot: { flexShrink: 1, paddingHorizontal: 2, borderTopWidth: 1, borderColor: text },
  power: { alignSelf: 'flex-start', marginTop: -4 },
}));
