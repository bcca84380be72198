import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.7 };

/** Whatever can be tapped: a button unless given another role, dimmed while it is held. */
export function Tappable({ style, ...props }: TappableProps) {
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED]} {...props} />
  );
}
