import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Card } from './Card';
import { CardHead } from './CardHead';
import type { IconName } from './Icon';
import type { Leading } from './pane';
import { Text } from './Text';

interface LinkRowProps extends Leading {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  picture?: ReactNode;
  /** Badges or a figure, under the words. */
  children?: ReactNode;
}

/** A card that leads to another screen. */
export function LinkRow({
  title,
  subtitle,
  icon,
  tone,
  picture,
  children,
  ...leading
}: LinkRowProps) {
  return (
    <Card {...leading}>
      <CardHead icon={icon} tone={tone} picture={picture}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </CardHead>
      {children}
    </Card>
  );
}
