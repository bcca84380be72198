import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, RADIUS, SPACE, usePalette, type Tone } from '@/theme';
import { useLeading, type Leading } from './pane';
import { Narrower } from './Room';
import { Tappable } from './Tappable';

interface CardProps extends Leading {
  /** Colours the edge, for a card that stands out from its neighbours. */
  tone?: Tone;
  /** Holds `ListRow`s, which bring their own padding and dividers. */
  rows?: boolean;
  /** Names the card as a group, or as a button when it can be pressed. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, rows, label, style, children, ...leading }: CardProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { isOpen, press } = useLeading(leading);
  const look = [
    styles.card,
    rows && styles.ofRows,
    tone && { borderColor: palette[tone] },
    isOpen && styles.open,
    style,
  ];
  const content = (
    <Narrower by={2 * (SPACE.lg + 1)}>
      {rows ? <View style={styles.lastDividerHidden}>{children}</View> : children}
    </Narrower>
  );
  return press ? (
    <Tappable aria-label={label} aria-expanded={isOpen || undefined} onPress={press} style={look}>
      {content}
    </Tappable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {content}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  open: {
    borderColor: palette.accent,
    backgroundColor: palette.field,
    boxShadow: `inset 0 0 0 1px ${palette.accent}`,
  },
  ofRows: { paddingVertical: 0, overflow: 'hidden' },
  lastDividerHidden: { marginBottom: -1 },
}));
