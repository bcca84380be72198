import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE, TextScaleContext, useBarTextScale } from '@/theme';
import { Appear } from './Appear';
import { BareBadgesContext } from './Badge';
import { QuoinMark } from './brand/QuoinMark';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { useGutter } from './pageSize';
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
  /** A badge under the title, which is then smaller and may take two lines. */
  summary?: ReactNode;
  back?: Parent;
  actions?: ReactNode;
}

export function goBack(fallback: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function TopBar({ title, summary, back, actions }: TopBarProps) {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const { list } = usePane();
  const textScale = useBarTextScale();
  return (
    <View style={{ paddingTop: insets.top, paddingHorizontal: gutter }}>
      <Row style={styles.bar}>
        <TextScaleContext value={textScale}>
          <Row fill gap="none">
            {back && (
              <Tappable
                aria-label={`Back to ${back.label}`}
                onPress={() => goBack(back.href)}
                style={styles.back}
              >
                <Icon name="chevron-back" size={26} tone="accent" />
                {title === undefined && (
                  <Text variant="strong" tone="accent" numberOfLines={1}>
                    {back.label}
                  </Text>
                )}
              </Tappable>
            )}
            {!back && title === undefined && <QuoinMark size={36} />}
            {title !== undefined && (
              <Appear style={styles.title}>
                <Text
                  role="heading"
                  variant={summary ? 'strong' : 'heading'}
                  numberOfLines={summary ? 2 : 1}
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
