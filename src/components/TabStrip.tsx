import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { feel } from '@/lib/haptics';
import { defineStyles, SIZE, SPACE } from '@/theme';
import { MoreCue } from './MoreCue';
import type { Option } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TabStripProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that run to the page's edges and scroll, keeping the open one in the middle. */
export function TabStrip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabStripProps<Value>) {
  const styles = useStyles();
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
                style={styles.tab}
              >
                <Text variant="strong" tone={isOpen ? 'accent' : 'neutral'}>
                  {option.label}
                </Text>
                {isOpen && <View style={styles.marker} />}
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
    minHeight: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  marker: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: palette.accent,
  },
}));
