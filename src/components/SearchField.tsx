import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useLargeText } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column, Row } from './Layout';

/** A shorter list is quicker to scan than to search. */
export const LEAST_TO_SEARCH = 5;

export function SearchField({
  placeholder,
  ...props
}: Omit<InputBoxProps, 'leading' | 'trailing'>) {
  const { label, value, onChangeText } = props;
  const largeText = useLargeText();
  return (
    <InputBox
      role="searchbox"
      placeholder={largeText ? 'Search' : (placeholder ?? label)}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <View style={styles.clear}>
            <IconButton
              variant="quiet"
              icon="close-circle"
              label="Clear"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

/** A search field with buttons beside it, or under it with large text. */
export function SearchRow({ search, children }: { search: ReactNode; children: ReactNode }) {
  const largeText = useLargeText();
  return (
    <Row wrap={largeText}>
      {search ? (
        <Column fill style={largeText && styles.wholeLine}>
          {search}
        </Column>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  wholeLine: { minWidth: '100%' },
  clear: { marginRight: -SPACE.md },
});
