import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../Layout';

/** The bar keeps clear of the phone's home bar, so what stands on it need not. */
export function AboveBar({ bar, children }: { bar: ReactNode; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Column fill gap="none">
      <SafeAreaInsetsContext value={bar ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {bar}
    </Column>
  );
}
