import { captionField } from '@quoin/contract/attachments';
import type { Subject } from '@quoin/contract/evidence';
import { useState } from 'react';
import { plural } from '@/lib/plural';
import { CATEGORY_OPTIONS } from '@/photos/categories';
import type { Details } from '@/photos/detailsDraft';
import type { WaitingPhoto } from '@/photos/intake';
import { useIntake } from '@/photos/usePhotos';
import { useProject } from '@/projects/useProjects';
import type { useDraft } from '@/sync/useDraft';
import { Button } from '../Button';
import { FieldFrame } from '../FieldFrame';
import { ListBody } from '../ListBody';
import { Notice } from '../Notice';
import { Segments } from '../Segments';
import { discardAfterAsking } from '../sync/discardAfterAsking';
import { Text } from '../Text';
import { SAVED_ON_PHONE, toast } from '../Toast';
import { useLeave } from '../useLeave';
import { NewPhotoCard } from './NewPhotoCard';
import { photosTab } from './photoRoutes';

const BLANK: Details = { category: 'progress', captions: {} };

interface NewPhotosFormProps {
  projectId: string;
  subject: Subject | undefined;
  photos: WaitingPhoto[];
  draft: ReturnType<typeof useDraft<Details>>;
}

export function NewPhotosForm({ projectId, subject, photos, draft }: NewPhotosFormProps) {
  const intake = useIntake();
  const project = useProject(projectId);
  const leave = useLeave(photosTab(projectId).href);
  const [details, setDetails] = useState(draft.initial ?? BLANK);
  const [isAdding, setAdding] = useState(false);
  const { category, captions } = details;
  const hasSeveral = photos.length > 1;

  const captionOf = (id: string) => captions[id] ?? '';
  const errorOf = (id: string) => captionField.safeParse(captionOf(id)).error?.issues[0]?.message;
  const captionEach = (caption: (id: string) => string) =>
    Object.fromEntries(photos.map(({ id }) => [id, caption(id)]));

  function change(changes: Partial<Details>) {
    setDetails({ ...details, ...changes });
    void draft.save({ ...details, ...changes });
  }

  function finish() {
    void draft.clear();
    leave();
  }

  async function add() {
    setAdding(true);
    const left = await intake.add(projectId, category, captionEach(captionOf), subject);
    setAdding(false);
    if (left > 0) {
      toast(`${plural(left, 'photo')} could not be saved`, 'danger');
    } else {
      toast(SAVED_ON_PHONE);
      finish();
    }
  }

  async function discard(photo: WaitingPhoto) {
    const question = {
      title: 'Discard this photo?',
      message: 'It has not been added to the project. One taken in Quoin is kept nowhere else.',
    };
    const isGone = await discardAfterAsking(question, () => intake.discard(photo));
    if (isGone && !hasSeveral) finish();
  }

  function renderCard({ item: photo, index }: { item: WaitingPhoto; index: number }) {
    return (
      <NewPhotoCard
        key={photo.id}
        photo={photo}
        place={hasSeveral ? `${index + 1} of ${photos.length}` : undefined}
        caption={captionOf(photo.id)}
        error={errorOf(photo.id)}
        onCaption={(caption) => change({ captions: { ...captions, [photo.id]: caption } })}
        onDiscard={() => discard(photo)}
      >
        {hasSeveral && index === 0 && (
          <Button
            variant="secondary"
            label="Copy to empty captions"
            disabled={!captionOf(photo.id) || photos.every(({ id }) => captionOf(id))}
            onPress={() =>
              change({ captions: captionEach((id) => captionOf(id) || captionOf(photo.id)) })
            }
          />
        )}
      </NewPhotoCard>
    );
  }

  return (
    <ListBody
      spaced
      data={photos}
      renderItem={renderCard}
      keyExtractor={({ id }) => id}
      header={
        <>
          {project && <Text tone="neutral">For {project.name}</Text>}
          {draft.problem && <Notice tone="danger" message={draft.problem} />}
          <FieldFrame label="Category">
            <Segments
              label="Category"
              options={CATEGORY_OPTIONS}
              value={category}
              onChange={(chosen) => change({ category: chosen })}
            />
          </FieldFrame>
        </>
      }
      footer={
        <Button
          label={hasSeveral ? `Save ${photos.length} photos` : 'Save photo'}
          busy={isAdding}
          disabledReason={
            photos.some(({ id }) => errorOf(id)) ? 'Correct the caption first.' : undefined
          }
          onPress={add}
        />
      }
    />
  );
}
