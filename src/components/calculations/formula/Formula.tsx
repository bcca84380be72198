import { setFormula, type Part } from '@quoin/contract/calcFormula';
import { useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { RoomContext } from '@/components/Room';
import { TextScaleContext, useTextScale } from '@/theme';
import { FormulaPart } from './FormulaPart';

const MOST_SHRINKING = 0.75;
/** Type sizes are whole numbers, so a shrunken formula is not exactly in proportion. */
const SAFE_SHARE = 0.95;

const termsOf = (part: Part): Part[] =>
  typeof part === 'object' && part.kind === 'row' && part.wraps
    ? part.parts.flatMap(termsOf)
    : [part];

/** The places of the terms that go on each line. */
function linesOf(widths: number[], room: number) {
  const lines: number[][] = [];
  let left = -1;
  widths.forEach((width, place) => {
    if (width > left) {
      lines.push([]);
      left = room;
    }
    lines[lines.length - 1]!.push(place);
    left -= width;
  });
  return lines;
}

function MeasuredFormula({ terms }: { terms: Part[] }) {
  const room = useContext(RoomContext);
  const textScale = useTextScale();
  const [widths, setWidths] = useState(() => terms.map(() => 0));
  const [fullWidth, setFullWidth] = useState(0);
  const isMeasured = widths.every(Boolean);
  const widest = Math.max(...widths);
  const shrink =
    isMeasured && widest > room ? Math.max(MOST_SHRINKING, (SAFE_SHARE * room) / widest) : 1;
  const lines = linesOf(widths, isMeasured ? (SAFE_SHARE * room) / shrink : Infinity);
  const goesOn = isMeasured && fullWidth > room + 1;

  function keepWidth(place: number, width: number) {
    setWidths((known) =>
      known[place] ? known : known.map((each, at) => (at === place ? width : each)),
    );
  }

  return (
    <Row gap="none">
      <ScrollView
        horizontal
        focusable={goesOn}
        onContentSizeChange={(width) => setFullWidth(width)}
      >
        <TextScaleContext value={textScale * shrink}>
          <Column gap="xs">
            {lines.map((line, index) => (
              <Row key={index} gap="none">
                {line.map((place) => (
                  <View
                    key={place}
                    onLayout={({ nativeEvent }) => keepWidth(place, nativeEvent.layout.width)}
                  >
                    <FormulaPart part={terms[place]!} />
                  </View>
                ))}
              </Row>
            ))}
          </Column>
        </TextScaleContext>
      </ScrollView>
      {goesOn && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}

/**
 * `symbol = formula`, as it is written by hand. A line ends only between terms, since a fraction or
 * bracket that wraps reads as another formula. A term wider than the line shrinks, and then scrolls.
 */
export function Formula({ symbol = '', formula }: { symbol?: string; formula: string }) {
  const lead = `${symbol} =`.trim();
  const terms = termsOf(setFormula(formula));
  // Alone on the first line, a leading number would read as the answer.
  const opening = terms.splice(0, /^−?[\d.]+$/.test(String(terms[0])) ? 2 : 1);
  terms.unshift({ kind: 'row', parts: [`${lead}\u00a0`, ...opening], wraps: false });
  return (
    <View accessible role="math" aria-label={`${lead} ${formula}`}>
      <MeasuredFormula key={`${useTextScale()} ${formula}`} terms={terms} />
    </View>
  );
}
