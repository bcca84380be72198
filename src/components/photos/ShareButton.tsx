import { getMarkedPhoto } from '@quoin/contract/endpoints/marks';
import { useState } from 'react';
import { useMarks } from '@/marks/useMarks';
import { photoTitle } from '@/photos/categories';
import type { Photo } from '@/photos/gallery';
import { useOnline } from '@/services/useServices';
import { IconButton } from '../IconButton';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';
import { useShareWithRetry } from '../sync/useShareWithRetry';
import { usePhotoActions } from './usePhotoActions';

/** Asks which to share only where the photo has marks. */
export function ShareButton({ photo }: { photo: Photo }) {
  const { id, projectId } = photo;
  const online = useOnline();
  const { marks, unsent } = useMarks(projectId, { attachmentId: id });
  const plain = usePhotoActions().share;
  const marked = useShareWithRetry('Could not share the photo');
  const [isAsking, setAsking] = useState(false);
  const unsentReason = unsent.length > 0 ? 'Your marks have to sync first.' : undefined;

  function sharePlain() {
    setAsking(false);
    plain.mutate(photo);
  }

  function shareMarked() {
    setAsking(false);
    marked.share({
      endpoint: getMarkedPhoto,
      call: { params: { id } },
      type: 'jpg',
      title: photoTitle(photo),
    });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share photo"
        busy={plain.isPending || marked.isSharing}
        onPress={marks.length > 0 ? () => setAsking(true) : sharePlain}
      />
      {isAsking && (
        <Sheet title="Share photo" onClose={() => setAsking(false)}>
          <SheetItem
            icon="pencil"
            label="With its marks"
            disabledReason={online ? unsentReason : 'Needs a connection.'}
            onPress={shareMarked}
          />
          <SheetItem icon="image-outline" label="The original" onPress={sharePlain} />
        </Sheet>
      )}
    </>
  );
}
