import { StyleSheet, View } from 'react-native';
import { SPACE, useLargeText } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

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

const styles = StyleSheet.create({ clear: { marginRight: -SPACE.md } });
