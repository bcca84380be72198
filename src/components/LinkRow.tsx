import type { ReactNode } from 'react';
import { useLargeText, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onPress: () => void;
  /** Badges or a figure, under the words. */
  children?: ReactNode;
}

/** A card that leads to another screen. */
export function LinkRow({ title, subtitle, icon, tone, onPress, children }: LinkRowProps) {
  const largeText = useLargeText();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {icon && !largeText && <IconTile icon={icon} tone={tone} />}
        <Column fill gap="sm">
          <Column gap="none">
            <Text variant="strong">{title}</Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </Column>
          {children}
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}
