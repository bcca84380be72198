import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, typeStyle, usePalette, useTextScale, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, TONE_ICONS, useIconSize, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Narrower } from './Room';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

const ICON_SIZE = 18;

export function Notice({ tone = 'neutral', icon, title, message, action, children }: NoticeProps) {
  const palette = usePalette();
  const { lineHeight } = typeStyle('caption', useTextScale());
  const frameWidth = useIconSize(ICON_SIZE) + SPACE.sm + 2 * SPACE.md;
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette.wash[tone] }]}
    >
      <Narrower by={frameWidth}>
        <Row align="flex-start">
          <View style={[styles.icon, { height: lineHeight }]}>
            <Icon name={icon ?? TONE_ICONS[tone]} size={ICON_SIZE} tone={tone} />
          </View>
          <Column fill gap="none">
            {title ? (
              <Text variant="label" tone={tone}>
                {title}
              </Text>
            ) : null}
            {message ? (
              <Text variant="caption" tone={title ? 'text' : tone}>
                {message}
              </Text>
            ) : null}
          </Column>
        </Row>
        {children}
      </Narrower>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.card },
  icon: { justifyContent: 'center' },
});
