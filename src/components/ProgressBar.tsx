import { View } from 'react-native';
import { defineStyles, RADIUS, usePalette, type Tone } from '@/theme';

interface ProgressBarProps {
  /** 1 is full. Past that, a notch shows where the limit was. */
  value: number;
  label: string;
  /** The figure as it is printed beside the bar, so that a screen reader says the same. */
  valueText?: string;
  tone?: Tone;
}

/** Any further right, and a bar just over its limit would look just short of it. */
const LAST_NOTCH_PERCENT = 98;

export function ProgressBar({ value, label, valueText, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const percent = Math.min(Math.max(value, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      aria-valuetext={valueText}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
      {value > 1 && (
        <View style={[styles.limit, { left: `${Math.min(100 / value, LAST_NOTCH_PERCENT)}%` }]} />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: palette.hairline,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  limit: {
    position: 'absolute',
    width: 3,
    height: '100%',
    marginLeft: -3,
    backgroundColor: palette.page,
  },
}));
