import type { ReactNode } from 'react';
import { View } from 'react-native';
import { feel } from '@/lib/haptics';
import { defineStyles, RADIUS, SIZE, SPACE, TextScaleContext, useBarTextScale } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface ToolProps {
  icon: IconName;
  label: string;
  /** Set, whether true or false, on each of a set of which one is chosen. */
  selected?: boolean;
  onPress: () => void;
}

export function Tool({ icon, label, selected, onPress }: ToolProps) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={() => {
        feel('chosen');
        onPress();
      }}
      style={[styles.tool, selected && styles.chosen]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="tab" tone={tone} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

/** With a `label`, its tools are a choice of one. */
export function Tools({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.row}>
      <TextScaleContext value={useBarTextScale()}>{children}</TextScaleContext>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: {
    flexGrow: 1,
    minWidth: SIZE.target,
    minHeight: SIZE.mainTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs / 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.wash.accent },
}));
