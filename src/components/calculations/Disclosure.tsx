import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { defineStyles, SPACE } from '@/theme';

interface DisclosureProps {
  /** Draws the row, and places the chevron that it is given. */
  summary: (chevron: ReactNode) => ReactNode;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A row of a `Card` that opens to show more. */
export function Disclosure({ summary, startsOpen = false, children }: DisclosureProps) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <View style={styles.divided}>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.summary}>
        {summary(<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />)}
      </Tappable>
      {isOpen && (
        <Column gap="lg" style={styles.details}>
          {children}
        </Column>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  divided: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.hairline },
  summary: { paddingVertical: SPACE.lg },
  details: { paddingBottom: SPACE.lg },
}));
