import { ignore } from '@/lib/tasks';
import { useIntake } from '@/photos/usePhotos';
import type { PhotoSource } from '@/services/device/camera';
import { useDevice } from '@/services/useServices';
import { confirm, inform } from '../dialogs/dialogs';

const REFUSALS = {
  camera: {
    title: 'Allow the camera',
    message:
      'Quoin needs the camera to photograph site progress, quotations and documents. You can allow it in the phone’s settings.',
  },
  library: {
    title: 'Allow access to photos',
    message:
      'Quoin needs your photo library to attach the photos that you choose. You can allow it in the phone’s settings.',
  },
};

/** Gives a function that opens the camera or library, and says whether photos came of it. */
export function usePickPhotos(projectId: string) {
  const intake = useIntake();
  const { camera } = useDevice();

  return async function pick(source: PhotoSource) {
    const picked = await intake.pick(projectId, source);
    if (picked === 'denied') {
      const question = { ...REFUSALS[source], cancelLabel: 'Not now' };
      if (await confirm({ ...question, confirmLabel: 'Open settings' })) {
        await camera.openSettings().catch(ignore);
      }
    } else if (typeof picked === 'object') {
      await inform({ title: 'Could not add the photo', message: picked.problem });
    }
    return picked === 'kept';
  };
}
