import { View } from 'react-native';
import { defineStyles, RADIUS, SIZE, SPACE } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';

interface BarItemProps extends TappableProps {
  label: string;
  icon: IconName;
  isOpen: boolean;
}

export function BarItem({ label, icon, isOpen, ...props }: BarItemProps) {
  const styles = useStyles();
  const tone = isOpen ? 'accent' : 'neutral';
  return (
    <Tappable style={styles.item} {...props}>
      {isOpen && <View style={styles.marker} />}
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="tab" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  item: {
    flexGrow: 1,
    minWidth: SIZE.target,
    minHeight: SIZE.mainTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    paddingHorizontal: 2,
  },
  marker: {
    position: 'absolute',
    top: -1,
    width: SPACE.xxl,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
