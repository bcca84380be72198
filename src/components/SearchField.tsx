import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export function SearchField(props: Omit<InputBoxProps, 'leading' | 'trailing'>) {
  const { label, value, onChangeText } = props;
  return (
    <InputBox
      role="searchbox"
      placeholder={label}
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
