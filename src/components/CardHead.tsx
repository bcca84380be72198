import type { ReactNode } from 'react';
import { useLargeText, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';

interface CardHeadProps {
  icon?: IconName;
  tone?: Tone;
  children: ReactNode;
}

/** The first words of a card that leads on. With large text they take its whole width. */
export function CardHead({ icon, tone, children }: CardHeadProps) {
  const largeText = useLargeText();
  return (
    <Row gap="md">
      {icon && !largeText && <IconTile icon={icon} tone={tone} />}
      <Column fill gap="none">
        {children}
      </Column>
      {!largeText && <Icon name="chevron-forward" />}
    </Row>
  );
}
