import { router, useRoute, type Href } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { agreesWith, routeOf } from '@/lib/routes';
import { SIZE, SPACE, TextScaleContext, typeStyle, useBarTextScale } from '@/theme';
import { widthOfWords } from '@/theme/typeScale';
import { Appear } from './Appear';
import { BareBadgesContext } from './Badge';
import { QuoinMark } from './brand/QuoinMark';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { useGutter, usePageWidth } from './pageSize';
import { usePane } from './pane';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Parent {
  label: string;
  /** Where back leads when a link opened this screen, and nothing is behind it. */
  href: Href;
}

interface TopBarProps {
  /** Takes the place of the parent's name. */
  title?: string;
  /** A badge under the title. */
  summary?: ReactNode;
  back?: Parent;
  actions?: ReactNode;
}

export function goBack(fallback: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** It names the parent only where it leads there, which after a search or a link it may not. */
function BackButton({ parent, isNamed }: { parent: Parent; isNamed: boolean }) {
  const { key } = useRoute();
  const leave = usePane().leaveBoth ?? goBack;
  const leadsToParent = useNavigationState(({ routes, routeNames }) => {
    const below = routes[routes.findIndex((route) => route.key === key) - 1];
    const linked = below && routeOf(parent.href, routeNames);
    return !linked || agreesWith(below, linked);
  });
  return (
    <Tappable
      aria-label={leadsToParent ? `Back to ${parent.label}` : 'Back'}
      onPress={() => leave(parent.href)}
      style={styles.back}
    >
      <Icon name="chevron-back" size={26} tone="accent" />
      {isNamed && (
        <Text variant="strong" tone="accent" numberOfLines={1}>
          {leadsToParent ? parent.label : 'Back'}
        </Text>
      )}
    </Tappable>
  );
}

/** What the back button and two actions take from a title's line. */
const BUTTONS_WIDTH = 3 * SIZE.target;

export function TopBar({ title, summary, back, actions }: TopBarProps) {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const { list } = usePane();
  const textScale = useBarTextScale();
  const room = usePageWidth() - BUTTONS_WIDTH;
  const isSmall =
    summary || widthOfWords(title ?? '', typeStyle('heading', textScale).fontSize) > room;
  return (
    <View style={{ paddingTop: insets.top, paddingHorizontal: gutter }}>
      <Row style={styles.bar}>
        <TextScaleContext value={textScale}>
          <Row fill gap="none">
            {back && <BackButton parent={back} isNamed={title === undefined} />}
            {!back && title === undefined && <QuoinMark size={36} />}
            {title !== undefined && (
              <Appear style={styles.title}>
                <Text
                  role="heading"
                  variant={isSmall ? 'strong' : 'heading'}
                  numberOfLines={isSmall ? 2 : 1}
                >
                  {title}
                </Text>
                <BareBadgesContext value>{summary}</BareBadgesContext>
              </Appear>
            )}
          </Row>
        </TextScaleContext>
        {list && (
          <IconButton
            variant="quiet"
            icon={list.isHidden ? 'contract-outline' : 'expand-outline'}
            label={list.isHidden ? 'Show the list' : 'Hide the list'}
            onPress={list.toggle}
          />
        )}
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.row },
  back: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACE.lg,
    paddingHorizontal: SPACE.sm,
  },
  title: { flex: 1, gap: 2, paddingVertical: SPACE.xs },
});
