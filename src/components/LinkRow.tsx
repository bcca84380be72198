import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Card } from './Card';
import { CardHead } from './CardHead';
import type { IconName } from './Icon';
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
  return (
    <Card onPress={onPress}>
      <CardHead icon={icon} tone={tone}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </CardHead>
      {children}
    </Card>
  );
}
