import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { feel } from '@/lib/haptics';
import { defineStyles, SIZE, SPACE, usePalette, type Tone } from '@/theme';
import { Appear } from './Appear';
import { Icon, TONE_ICONS } from './Icon';
import { Text } from './Text';

const LEAST_MS = 2500;
const MS_PER_CHARACTER = 50;

const useToast = create<{ shown?: { message: string; tone: Tone } }>(() => ({}));

/** A passing word on what just happened. What the user must act on belongs in a `Notice`. */
export function toast(message: string, tone: Tone = 'success') {
  useToast.setState({ shown: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  feel(tone === 'danger' ? 'refused' : 'saved');
}

/** At the top, where neither a fixed bar nor the keyboard can cover it. Taps pass through. */
export function ToastHost() {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const shown = useToast((state) => state.shown);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(
      () => useToast.setState({ shown: undefined }),
      LEAST_MS + shown.message.length * MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View style={[styles.place, { top: insets.top + SPACE.sm }]}>
      <Appear
        key={shown.message}
        role="status"
        style={[styles.toast, { backgroundColor: palette[shown.tone] }]}
      >
        <Icon name={TONE_ICONS[shown.tone]} tone="onFill" />
        <Text variant="label" tone="onFill">
          {shown.message}
        </Text>
      </Appear>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  place: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minHeight: SIZE.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: SIZE.target / 2,
    boxShadow: `0 4px 14px ${palette.scrim}`,
  },
}));
