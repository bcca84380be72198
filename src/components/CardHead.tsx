import type { ReactNode } from 'react';
import { useLargeText, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';

interface CardHeadProps {
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon's tile, and the chevron's room. */
  picture?: ReactNode;
  children: ReactNode;
}

/** The first words of a card that leads on. With large text they take its whole width. */
export function CardHead({ icon, tone, picture, children }: CardHeadProps) {
  const largeText = useLargeText();
  return (
    <Row gap="md">
      {!largeText && (icon ? <IconTile icon={icon} tone={tone} /> : picture)}
      <Column fill gap="none">
        {children}
      </Column>
      {!largeText && !picture && <Icon name="chevron-forward" />}
    </Row>
  );
}
