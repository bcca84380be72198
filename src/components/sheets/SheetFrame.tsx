import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, RADIUS, SIZE, SPACE } from '@/theme';
import { SHEET_TIMING } from '@/theme/easing';
import { useIsTopOverlay, useOverlay } from '../overlays';

interface SheetFrameProps {
  title: string;
  /** The scrim was tapped, or Android's back button pressed. */
  onAskToClose: () => void;
  /** The sheet was dragged away. Without this it cannot be. */
  onDraggedAway?: () => void;
  /** Fills the screen, rather than fitting its content. */
  tall?: boolean;
  children: ReactNode;
}

/** The library's sheet in Quoin's look. It opens when mounted and slides away when unmounted. */
export function SheetFrame({
  title,
  onAskToClose,
  onDraggedAway,
  tall,
  children,
}: SheetFrameProps) {
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const overlayId = useOverlay(onAskToClose);

  useLayoutEffect(() => {
    const sheet = modal.current;
    sheet?.present();
    // Unmounting alone would strand a sheet that has not begun to rise.
    return () => sheet?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      // The library also reports the slide that follows unmounting, when the ref is already empty.
      onDismiss={() => modal.current && onDraggedAway?.()}
      enablePanDownToClose={onDraggedAway !== undefined}
      enableDynamicSizing={!tall}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACE.xl}
      animationConfigs={SHEET_TIMING}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, (width - SIZE.content) / 2) }}
      handleComponent={Handle}
      backgroundComponent={Ground}
      backdropComponent={(props) => (
        <Scrim {...props} overlayId={overlayId} onPress={onAskToClose} />
      )}
    >
      <Content title={title} overlayId={overlayId}>
        {children}
      </Content>
    </BottomSheetModal>
  );
}

const FULL_HEIGHT = ['100%'];

interface ContentProps {
  title: string;
  overlayId: string;
  children: ReactNode;
}

/** Takes no taps while it slides away, so that a double tap acts once. */
function Content({ title, overlayId, children }: ContentProps) {
  const styles = useStyles();
  const isOnTop = useIsTopOverlay(overlayId);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOnTop}
      aria-hidden={!isOnTop}
      style={[styles.content, !isOnTop && styles.untouchable]}
    >
      {children}
    </View>
  );
}

interface ScrimProps extends BottomSheetBackdropProps {
  overlayId: string;
  onPress: () => void;
}

function Scrim({ animatedIndex, overlayId, onPress }: ScrimProps) {
  const styles = useStyles();
  const isOnTop = useIsTopOverlay(overlayId);
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable tabIndex={-1} disabled={!isOnTop} onPress={onPress} style={styles.scrim} />
    </Animated.View>
  );
}

function Ground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.ground]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = defineStyles((palette) => ({
  content: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: palette.scrim },
  ground: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.bar,
    pointerEvents: 'none',
  },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
}));
