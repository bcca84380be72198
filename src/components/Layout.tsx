import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that its neighbours in a row leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, fill, style, ...props }: ColumnProps) {
  const spacing = { gap: gap === 'none' ? 0 : SPACE[gap], alignItems: align };
  return <View style={[spacing, { maxWidth: '100%' }, fill && { flex: 1 }, style]} {...props} />;
}

interface RowProps extends ColumnProps {
  /** Moves what does not fit to a new line. */
  wrap?: boolean;
  /** Pushes the children apart, to both edges. */
  spread?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...props }: RowProps) {
  const flow: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <Column gap={gap} align={align} style={[flow, style]} {...props} />;
}
