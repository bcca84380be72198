import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { defineStyles, LAYER, SIZE, SPACE } from '@/theme';
import { Row } from './Layout';
import { useGutter } from './pageSize';
import { ScreenScrollContext } from './screenScroll';
import { Text } from './Text';
import { OutOfSightContext, ScreenToast } from './Toast';
import { TopBar, type Parent } from './TopBar';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Badges under the title. They scroll away with it, and take no taps. */
  summary?: ReactNode;
  /** An `OfflineBanner`, under the summary. */
  banner?: ReactNode;
  /** The one thing under the title that takes taps. */
  link?: ReactNode;
  back?: Parent;
  /** `IconButton`s, at the right of the bar. */
  actions?: ReactNode;
  /** Tabs or a search field, which stay once the title has gone. */
  pinned?: ReactNode;
  /** Keeps the title and summary in the bar and pins the rest, for a screen that needs all its height. */
  compact?: boolean;
  /** One `ScrollBody` or `ListBody`. */
  children: ReactNode;
}

/** A title longer than this would fill a small phone at full size. */
const LONG_TITLE = 48;

export function Screen({
  title,
  subtitle,
  summary,
  banner,
  link,
  back,
  actions,
  pinned,
  compact,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingHorizontal: useGutter() };
  const offset = useSharedValue(0);
  const footHeight = useSharedValue(0);
  const [titleHeight, setTitleHeight] = useState<number>(SIZE.target);
  const [headingHeight, setHeadingHeight] = useState<number>(SIZE.target);
  const [pinnedHeight, setPinnedHeight] = useState<number>(SIZE.target);
  const [isCollapsed, setCollapsed] = useState(false);
  const headerHeight = compact ? 0 : titleHeight + (pinned ? pinnedHeight + SPACE.sm : 0);

  // The bar takes the title over as its last line goes, whatever else the header holds.
  useAnimatedReaction(
    () => offset.get() > headingHeight - SPACE.md,
    (collapsed, before) => {
      if (collapsed !== before) scheduleOnRN(setCollapsed, collapsed);
    },
  );
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(Math.max(offset.get(), 0), titleHeight) }],
  }));
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get(), [titleHeight * 0.5, titleHeight * 0.9], [1, 0], 'clamp'),
  }));

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <TopBar
        title={compact || isCollapsed ? title : undefined}
        summary={compact && summary}
        back={back}
        actions={actions}
      />
      <View style={[styles.stage, isCollapsed && !pinned && !compact && styles.ruled]}>
        <Animated.View pointerEvents="box-none" style={compact ? undefined : [styles.header, lift]}>
          {compact ? (
            <View style={[styles.notices, sides]}>
              {banner}
              {link}
            </View>
          ) : (
            <Animated.View
              pointerEvents="box-none"
              style={[styles.heading, sides, fade]}
              onLayout={whenMeasured(setTitleHeight)}
            >
              <View style={styles.titles}>
                <Text
                  role="heading"
                  aria-hidden={isCollapsed}
                  onLayout={whenMeasured(setHeadingHeight)}
                  variant={title.length > LONG_TITLE ? 'heading' : 'title'}
                  style={styles.title}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text tone="neutral" style={styles.subtitle}>
                    {subtitle}
                  </Text>
                ) : null}
                {summary ? (
                  <Row wrap>
                    <OutOfSightContext value={isCollapsed}>{summary}</OutOfSightContext>
                  </Row>
                ) : null}
                {banner}
              </View>
              {link}
            </Animated.View>
          )}
          {pinned ? (
            <View style={[styles.pinned, sides]} onLayout={whenMeasured(setPinnedHeight)}>
              {pinned}
            </View>
          ) : null}
        </Animated.View>
        <ScreenScrollContext
          value={{ offset, headerHeight, footHeight, isUnderPinned: Boolean(pinned) }}
        >
          {children}
        </ScreenScrollContext>
        <ScreenToast clearance={footHeight} />
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen under another may measure as nothing, which must not move its list. */
function whenMeasured(setHeight: (height: number) => void) {
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) setHeight(layout.height);
  };
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  stage: { flex: 1, overflow: 'hidden', borderTopWidth: 1, borderColor: palette.page },
  ruled: { borderColor: palette.hairline },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: LAYER.header },
  heading: { paddingBottom: SPACE.md },
  // A drag that starts on the title reaches the list beneath it.
  titles: { gap: SPACE.sm, pointerEvents: 'none' },
  title: { letterSpacing: -0.4 },
  subtitle: { marginTop: -SPACE.xs },
  notices: { gap: SPACE.xs },
  pinned: { gap: SPACE.sm, paddingBottom: SPACE.xs, backgroundColor: palette.page },
}));
