import { View } from 'react-native';
import { feel } from '@/lib/haptics';
import { defineStyles, SIZE, SPACE, useLargeText } from '@/theme';
import type { Option } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Two to four choices in one track. They wrap to more lines rather than lose a word. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const inPairs = useLargeText() && options.length === 4;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'accent' : 'neutral';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => {
              feel('chosen');
              onChange(option.value);
            }}
            style={[styles.segment, inPairs && styles.half, isChosen && styles.chosen]}
          >
            <Text variant="label" tone={tone} align="center">
              {option.label}
            </Text>
            {option.detail ? (
              <Text variant="code" tone={tone}>
                {option.detail}
              </Text>
            ) : null}
          </Tappable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 2;

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: SIZE.target / 2 + TRACK_PADDING,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  segment: {
    flexGrow: 1,
    minWidth: SIZE.target,
    maxWidth: '100%',
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: SIZE.target / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  half: { minWidth: '45%' },
  chosen: { borderColor: palette.accent, backgroundColor: palette.wash.accent },
}));
