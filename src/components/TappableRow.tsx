import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { useLeading, type Leading } from './pane';
import { Tappable } from './Tappable';

interface TappableRowProps extends Leading {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row with no frame of its own, which has a bar in the margin while its screen is open. */
export function TappableRow({ style, children, ...leading }: TappableRowProps) {
  const styles = useStyles();
  const { isOpen, press } = useLeading(leading);
  return (
    <Tappable aria-expanded={isOpen || undefined} onPress={press} style={style}>
      {isOpen && <View style={styles.marker} />}
      {children}
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  marker: {
    position: 'absolute',
    left: -SPACE.md,
    top: SPACE.sm,
    bottom: SPACE.sm,
    width: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
