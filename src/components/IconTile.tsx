import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface TileProps {
  tone?: Tone;
  size: number;
  children: ReactNode;
}

export function Tile({ tone = 'accent', size, children }: TileProps) {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.wash[tone],
      }}
    >
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </Tile>
  );
}
