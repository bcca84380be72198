import type { Subject } from '@quoin/contract/evidence';
import type { ReactNode } from 'react';
import type { PhotoSource } from '@/services/device/camera';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';
import { openNewPhotos } from './photoRoutes';
import { usePickPhotos } from './usePickPhotos';

interface AddPhotoSheetProps {
  projectId: string;
  title?: string;
  /** What the new photos are to be linked to. */
  subject?: Subject;
  onClose: () => void;
  /** More `SheetItem`s. */
  children?: ReactNode;
}

export function AddPhotoSheet({
  projectId,
  title = 'Add photo',
  subject,
  onClose,
  children,
}: AddPhotoSheetProps) {
  const pick = usePickPhotos(projectId);

  async function addFrom(source: PhotoSource) {
    onClose();
    if (await pick(source)) openNewPhotos(projectId, subject);
  }

  return (
    <Sheet title={title} subtitle="With no signal, photos wait on the phone." onClose={onClose}>
      <SheetItem icon="camera-outline" label="Take photo" onPress={() => addFrom('camera')} />
      <SheetItem
        icon="images-outline"
        label="Choose from library"
        detail="One or several"
        onPress={() => addFrom('library')}
      />
      {children}
    </Sheet>
  );
}
