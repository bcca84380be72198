import type { PhotoSource } from '@/services/device/camera';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';
import { openNewPhotos } from './photoRoutes';
import { usePickPhotos } from './usePickPhotos';

export function AddPhotoSheet({ projectId, onClose }: { projectId: string; onClose: () => void }) {
  const pick = usePickPhotos(projectId);

  async function addFrom(source: PhotoSource) {
    onClose();
    if (await pick(source)) openNewPhotos(projectId);
  }

  return (
    <Sheet title="Add photo" subtitle="With no signal, photos wait on the phone." onClose={onClose}>
      <SheetItem icon="camera-outline" label="Take photo" onPress={() => addFrom('camera')} />
      <SheetItem
        icon="images-outline"
        label="Choose from library"
        detail="One or several"
        onPress={() => addFrom('library')}
      />
    </Sheet>
  );
}
