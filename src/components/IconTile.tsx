import { View } from 'react-native';
import { usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps) {
  const palette = usePalette();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.wash[tone],
      }}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}
