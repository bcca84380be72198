import { StyleSheet, View, type ViewProps } from 'react-native';

/** While covered it keeps its layout and its scroll, and cannot be seen, tapped or read out. */
export function Coverable({ isCovered, style, ...props }: ViewProps & { isCovered: boolean }) {
  return (
    <View
      testID="coverable"
      aria-hidden={isCovered}
      collapsable={false}
      style={[style, isCovered && styles.covered]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ covered: { opacity: 0, pointerEvents: 'none' } });
