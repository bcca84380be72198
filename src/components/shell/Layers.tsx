import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { defineStyles } from '@/theme';
import { DialogHost } from '../dialogs/DialogHost';
import { useIsPageCovered } from '../overlays';
import { PaneWidth } from '../PaneWidth';
import { ToastHost } from '../Toast';

/** The page, then sheets, dialogs and toasts, each over the one before. */
export function Layers({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isCovered = useIsPageCovered();
  return (
    <GestureHandlerRootView style={styles.layer}>
      <PaneWidth>
        <BottomSheetModalProvider>
          <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
            {children}
          </View>
        </BottomSheetModalProvider>
        <DialogHost />
        <ToastHost />
      </PaneWidth>
    </GestureHandlerRootView>
  );
}

const useStyles = defineStyles((palette) => ({
  layer: { flex: 1, backgroundColor: palette.page },
}));
