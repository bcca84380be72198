import { useMutation } from '@tanstack/react-query';
import { photoTitle } from '@/photos/categories';
import { deletePhoto } from '@/photos/deletionWrite';
import type { Photo } from '@/photos/gallery';
import { openImages } from '@/photos/images';
import { useDevice } from '@/services/useServices';
import { shareBytes } from '@/sync/useShareFile';
import { useWorkspace } from '@/sync/useWorkspace';
import { confirm, inform } from '../dialogs/dialogs';
import { announceSave } from '../sync/announceSave';

export function confirmRemoval({ upload }: Photo) {
  return confirm({
    title: upload ? 'Discard this photo?' : 'Delete this photo?',
    message: upload
      ? 'Its upload will be cancelled and it will be removed from Quoin. This cannot be undone.'
      : 'It will be removed for everyone on the project. This cannot be undone.',
    confirmLabel: upload ? 'Discard' : 'Delete',
    danger: true,
  });
}

function usePhotoAction(failureTitle: string, act: (photo: Photo) => Promise<void>) {
  const onError = ({ message }: Error) => void inform({ title: failureTitle, message });
  return useMutation({ mutationFn: act, onError }, useWorkspace().cache.client);
}

export function usePhotoActions() {
  const workspace = useWorkspace();
  const { files } = useDevice();
  return {
    remove: usePhotoAction('Could not delete the photo', async (photo) => {
      const result = await deletePhoto(workspace.queue, photo);
      if ('message' in result) throw new Error(result.message);
      announceSave(result, () => 'Photo deleted');
    }),
    share: usePhotoAction('Could not share the photo', async (photo) =>
      shareBytes(files, photoTitle(photo), 'jpg', await workspace.part(openImages).bytes(photo)),
    ),
  };
}
