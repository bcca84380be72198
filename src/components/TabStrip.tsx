import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { feel } from '@/lib/haptics';
import { defineStyles, SIZE, SPACE, typeStyle, useTextScale } from '@/theme';
import { widthOfWords } from '@/theme/typeScale';
import { MoreCue } from './MoreCue';
import type { Option } from './option';
import { usePaneWidth } from './pageSize';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TabStripProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The largest type in which the labels all fit, and the room that it leaves at each side of one. */
function useFit(labels: string[]) {
  const room = Math.min(usePaneWidth(), SIZE.content) - 2 * SPACE.xs;
  const textScale = useTextScale();
  const [usual, ...smaller] = (['strong', 'label', 'tag'] as const).map((variant) => {
    const spare = room - widthOfWords(labels.join(''), typeStyle(variant, textScale).fontSize);
    return { variant, padding: Math.min(SPACE.md, spare / labels.length / 2) };
  });
  const fit =
    usual!.padding >= SPACE.sm ? usual : smaller.find(({ padding }) => padding >= SPACE.xs);
  return fit ?? ({ variant: 'label', padding: SPACE.md } as const);
}

/** Tabs that run to the page's edges. With large text they scroll, keeping the open one in the middle. */
export function TabStrip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabStripProps<Value>) {
  const styles = useStyles();
  const { variant, padding } = useFit(options.map((option) => option.label));
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [fullWidth, setFullWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const middle = middles[value];

  useEffect(() => {
    if (middle && width) scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (nativeEvent.layoutMeasurement.width > 0) setOffset(nativeEvent.contentOffset.x);
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(contentWidth) => setFullWidth(contentWidth)}
        scrollEventThrottle={50}
        onScroll={follow}
        onMomentumScrollEnd={follow}
      >
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {options.map((option) => {
            const isOpen = option.value === value;
            return (
              <Tappable
                key={option.value}
                role="tab"
                aria-selected={isOpen}
                onLayout={({ nativeEvent: { layout } }) =>
                  setMiddles((known) => ({ ...known, [option.value]: layout.x + layout.width / 2 }))
                }
                onPress={() => {
                  feel('chosen');
                  onChange(option.value);
                }}
                style={[styles.tab, { paddingHorizontal: padding }]}
              >
                <Text variant={variant} tone={isOpen ? 'accent' : 'neutral'}>
                  {option.label}
                </Text>
                {isOpen && <View style={[styles.marker, { left: padding, right: padding }]} />}
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
      {offset > SPACE.lg && <MoreCue edge="left" />}
      {fullWidth - width - offset > SPACE.lg && <MoreCue edge="right" />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  strip: {
    marginHorizontal: -SPACE.lg,
    // Puts the rule on the header's very edge, where the list slides under it.
    marginBottom: -SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  tab: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
  },
  marker: {
    position: 'absolute',
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: palette.accent,
  },
}));
