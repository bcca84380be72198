import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, LAYER, SIZE, SPACE, usePalette } from '@/theme';
import { FloatingAction, type FloatingActionProps } from './FloatingAction';
import { useGutter } from './pageSize';
import { RewindContext, ScreenScrollContext, useScreenScroll } from './screenScroll';
import { useFocusInView } from './useFocusInView';

export interface BodyProps {
  /** A bar that stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  floatingAction?: FloatingActionProps;
  /** Turns pull-to-refresh on. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

export const InsideBodyContext = createContext(false);

/** The props that the scroll view of either kind of body takes. */
export function useBodyScroller({ footer, floatingAction, onRefresh }: BodyProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const { onScroll, headerHeight } = useScreenScroll();
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    const stop = () => setRefreshing(false);
    setRefreshing(true);
    onRefresh?.().then(stop, stop);
  }

  return {
    onScroll,
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that has no control of its own.
    tabIndex: 0,
    contentContainerStyle: {
      paddingHorizontal: gutter,
      paddingTop: headerHeight + SPACE.xs,
      paddingBottom: SPACE.xl + (footer ? 0 : insets.bottom) + (floatingAction ? SIZE.row : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        progressViewOffset={headerHeight}
        tintColor={palette.accent}
        colors={[palette.accent]}
        progressBackgroundColor={palette.field}
      />
    ),
  } as const;
}

interface BodyFrameProps extends Omit<BodyProps, 'onRefresh'> {
  scrollTo?: (offset: number) => void;
  children: ReactNode;
}

export function BodyFrame({ footer, floatingAction, scrollTo, children }: BodyFrameProps) {
  const { frame, onLayout } = useFocusInView(scrollTo);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();

  const { footHeight, offset, headerHeight } = useContext(ScreenScrollContext);
  const whenScrolled = useAnimatedStyle(() => ({ opacity: (offset?.get() ?? 0) > 0 ? 1 : 0 }));
  const [barHeight, setBarHeight] = useState(0);
  const floor = footer ? barHeight : insets.bottom;
  const reach = floor + (floatingAction ? SPACE.lg + SIZE.mainTarget : 0);
  useEffect(() => footHeight?.set(reach), [footHeight, reach]);

  const rewinds = useContext(RewindContext);
  const rewind = useEffectEvent(() => scrollTo?.(0));
  useEffect(() => {
    if (rewinds > 0) rewind();
  }, [rewinds]);

  return (
    <InsideBodyContext value>
      <View ref={frame} onLayout={onLayout} style={styles.body}>
        {children}
        {headerHeight === 0 && <Animated.View style={[styles.rule, whenScrolled]} />}
      </View>
      {floatingAction && (
        <View style={[styles.floating, { right: gutter, bottom: floor + SPACE.lg }]}>
          <FloatingAction {...floatingAction} />
        </View>
      )}
      {footer ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
          style={styles.footer}
          contentContainerStyle={[
            styles.footerContent,
            { paddingHorizontal: gutter, paddingBottom: insets.bottom + SPACE.md },
          ]}
        >
          {footer}
        </ScrollView>
      ) : null}
    </InsideBodyContext>
  );
}

const useStyles = defineStyles((palette) => ({
  body: { flex: 1 },
  rule: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: palette.hairline,
  },
  floating: { position: 'absolute', zIndex: LAYER.foot },
  // With large text and the keyboard open, the bar scrolls rather than squeeze the body out.
  footer: {
    zIndex: LAYER.foot,
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.bar,
  },
  footerContent: { gap: SPACE.sm, paddingTop: SPACE.md },
}));
