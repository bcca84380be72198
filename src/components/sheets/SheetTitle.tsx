import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface SheetTitleProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetTitle({ title, subtitle, onClose }: SheetTitleProps) {
  return (
    <Column gap="none">
      <Row spread>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Column style={styles.close}>
          <IconButton variant="quiet" icon="close" label="Close" onPress={onClose} />
        </Column>
      </Row>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  close: { marginRight: -SPACE.md },
});
