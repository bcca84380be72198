import type { AttachmentChange } from '@quoin/contract/attachments';
import { documentName } from '@quoin/contract/documents';
import { router } from 'expo-router';
import { useState } from 'react';
import { documentLink } from '@/documents/links';
import { useDocuments } from '@/documents/useDocuments';
import { plural } from '@/lib/plural';
import { photoChangeWrite } from '@/photos/changeWrite';
import type { Photo } from '@/photos/gallery';
import { IconButton } from '../IconButton';
import { OptionSheet } from '../sheets/OptionSheet';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';
import { LinksSheet } from '../subjects/LinksSheet';
import { useAddToQueue } from '../sync/useAddToQueue';
import { EditPhotoSheet } from './EditPhotoSheet';

const DEFECT_OPTIONS = [
  { value: 'none', label: 'Not a defect' },
  { value: 'open', label: 'Open', detail: 'It has still to be put right.' },
  { value: 'closed', label: 'Closed', detail: 'It has been put right.' },
] as const;

export function PhotoMenu({ photo, canEdit }: { photo: Photo; canEdit: boolean }) {
  const { id, projectId, pin, links } = photo;
  const { documents } = useDocuments(projectId);
  const addToQueue = useAddToQueue();
  const [sheet, setSheet] = useState<'menu' | 'edit' | 'defect' | 'pin' | 'links'>();
  const close = () => setSheet(undefined);
  const closing = (action: () => unknown) => () => {
    close();
    action();
  };
  const makeChange = (change: AttachmentChange) =>
    addToQueue(photoChangeWrite, { projectId, baseVersion: 0, payload: { id, change } });

  const defect = photo.defect ?? 'none';
  const pinnedOn = documents.find((document) => document.id === pin?.documentId);
  const drawings = documents.filter(
    ({ archived, supersededBy, pages }) =>
      !archived && !supersededBy && pages.some(({ tiles }) => tiles),
  );

  if (!canEdit && !pin && links.length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title="Photo" onClose={close}>
          {canEdit && (
            <>
              <SheetItem
                icon="text"
                label="Edit caption or category"
                onPress={() => setSheet('edit')}
              />
              <SheetItem
                icon="flag-outline"
                label="Defect"
                detail={DEFECT_OPTIONS.find(({ value }) => value === defect)?.label}
                onPress={() => setSheet('defect')}
              />
              <SheetItem
                icon="location-outline"
                label={pin ? 'Move its pin' : 'Pin on a drawing'}
                disabledReason={
                  drawings.length > 0 ? undefined : 'Add a drawing under Documents first.'
                }
                onPress={() => setSheet('pin')}
              />
              {pin && (
                <SheetItem
                  icon="close-circle-outline"
                  label="Remove its pin"
                  onPress={closing(() => makeChange({ pin: null }))}
                />
              )}
            </>
          )}
          {pin && (
            <SheetItem
              icon="map-outline"
              label="Show on the drawing"
              detail={pinnedOn && documentName(pinnedOn)}
              onPress={closing(() =>
                router.navigate(
                  documentLink(projectId, pin.documentId, { page: pin.page, at: pin.point }),
                ),
              )}
            />
          )}
          <SheetItem
            icon="link-outline"
            label="Links"
            detail={links.length > 0 ? plural(links.length, 'link') : 'None yet'}
            onPress={() => setSheet('links')}
          />
        </Sheet>
      )}
      {sheet === 'edit' && <EditPhotoSheet photo={photo} onChange={makeChange} onClose={close} />}
      {sheet === 'defect' && (
        <OptionSheet
          title="Defect"
          options={DEFECT_OPTIONS}
          value={defect}
          onChange={(chosen) => makeChange({ defect: chosen === 'none' ? null : chosen })}
          onClose={close}
        />
      )}
      {sheet === 'pin' && (
        <OptionSheet
          title="Which drawing?"
          options={drawings.map((drawing) => ({ value: drawing.id, label: documentName(drawing) }))}
          onChange={(documentId) =>
            router.navigate(documentLink(projectId, documentId, { pinPhotoId: id }))
          }
          onClose={close}
        />
      )}
      {sheet === 'links' && (
        <LinksSheet
          projectId={projectId}
          links={links}
          onChange={canEdit ? makeChange : undefined}
          onClose={close}
        />
      )}
    </>
  );
}
