import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme';
import { confirmDiscard } from '../dialogs/dialogs';
import { Column } from '../Layout';
import { SheetFrame } from './SheetFrame';
import { SheetTitle } from './SheetTitle';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** It holds typing that is not saved, so closing asks first. */
  dirty?: boolean;
  /** Drawn at the app's root, where a screen's own contexts do not reach. */
  children: ReactNode;
}

/** A sheet that fits its content: a few `SheetItem`s or a short form. */
export function Sheet({ title, subtitle, onClose, dirty, children }: SheetProps) {
  const insets = useSafeAreaInsets();

  async function askToClose() {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <SheetFrame title={title} onAskToClose={askToClose} onDraggedAway={dirty ? undefined : onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column style={{ paddingHorizontal: SPACE.lg, paddingBottom: insets.bottom + SPACE.lg }}>
          <SheetTitle title={title} subtitle={subtitle} onClose={askToClose} />
          {children}
        </Column>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
