import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect, useLayoutEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { feel } from '@/lib/haptics';
import { defineStyles, LAYER, SIZE, SPACE, usePalette, type Tone } from '@/theme';
import { Appear } from './Appear';
import { Icon, TONE_ICONS } from './Icon';
import { useIsPageCovered } from './overlays';
import { Text } from './Text';

const LEAST_MS = 2500;
const MS_PER_CHARACTER = 50;

interface Shown {
  message: string;
  tone: Tone;
}

const useToast = create<{ shown?: Shown }>(() => ({}));

/** A passing word on what just happened. What the user must act on belongs in a `Notice`. */
export function toast(message: string, tone: Tone = 'success') {
  useToast.setState({ shown: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  feel(tone === 'danger' ? 'refused' : 'saved');
}

export const SAVED_ON_PHONE = 'Saved on this phone';

/** True in a screen's heading once that has scrolled away. */
export const OutOfSightContext = createContext(false);

/** While the caller shows on the open screen that a save is waiting, no toast says so as well. */
export function useInPlaceOfToast(showsWaitingSave: boolean) {
  const isFocused = useIsFocused();
  const isOutOfSight = useContext(OutOfSightContext);
  const isSaidTwice = useToast(
    ({ shown }) => showsWaitingSave && shown?.message === SAVED_ON_PHONE,
  );
  useLayoutEffect(() => {
    if (isSaidTwice && isFocused && !isOutOfSight) useToast.setState({ shown: undefined });
  }, [isSaidTwice, isFocused, isOutOfSight]);
}

/** At the foot of the open screen, `clearance` up: clear of its fixed bar and floating button. */
export function ScreenToast({ clearance }: { clearance: SharedValue<number> }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { shown, isRaised } = useShown();
  const foot = useAnimatedStyle(() => ({ bottom: clearance.get() + SPACE.md }));
  if (!shown || isRaised || !isFocused) return null;
  return (
    <Animated.View style={[styles.place, foot]}>
      <Pill {...shown} />
    </Animated.View>
  );
}

/** Ends each toast, and shows a failure over the sheet or dialog that would hide it. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shown, isRaised } = useShown();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(
      () => useToast.setState({ shown: undefined }),
      LEAST_MS + shown.message.length * MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown || !isRaised) return null;
  return (
    <View style={[styles.place, { top: insets.top + SPACE.sm }]}>
      <Pill {...shown} />
    </View>
  );
}

function useShown() {
  const shown = useToast((state) => state.shown);
  return { shown, isRaised: useIsPageCovered() && shown?.tone === 'danger' };
}

function Pill({ message, tone }: Shown) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Appear key={message} role="status" style={[styles.toast, { backgroundColor: palette[tone] }]}>
      <Icon name={TONE_ICONS[tone]} tone="onFill" />
      <Text variant="label" tone="onFill">
        {message}
      </Text>
    </Appear>
  );
}

const useStyles = defineStyles((palette) => ({
  place: {
    position: 'absolute',
    zIndex: LAYER.foot,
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
