import { documentName } from '@quoin/contract/documents';
import { hasSubject, SUBJECT_NAMES, type Subject } from '@quoin/contract/evidence';
import { hasRole } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useState } from 'react';
import { documentChangeWrite } from '@/documents/changeWrite';
import { documentLink } from '@/documents/links';
import { useDocuments } from '@/documents/useDocuments';
import { useSubjects } from '@/evidence/useSubjects';
import { photoTitle } from '@/photos/categories';
import { photoChangeWrite } from '@/photos/changeWrite';
import { photoLink } from '@/photos/links';
import { usePhotos } from '@/photos/usePhotos';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { Button } from '../Button';
import { Card } from '../Card';
import { DocumentBadges } from '../documents/DocumentBadges';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { AddPhotoSheet } from '../photos/AddPhotoSheet';
import { PhotoChooser } from '../photos/PhotoChooser';
import { PhotoTile, useTileLayout } from '../photos/PhotoTile';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { OptionSheet } from '../sheets/OptionSheet';
import { SheetItem } from '../sheets/SheetItem';
import { OfflineBanner } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';
import { useAddToQueue } from '../sync/useAddToQueue';

const NONE_LEFT = 'There is none to choose.';

export function EvidenceScreen({ projectId, subject }: { projectId: string; subject: Subject }) {
  const { query, photos } = usePhotos(projectId);
  const { documents } = useDocuments(projectId);
  const named = useSubjects(projectId).find(({ id }) => id === subject.id);
  const canEdit = hasRole(useProject(projectId)?.myRole ?? 'viewer', 'editor');
  const { width } = useTileLayout();
  const addToQueue = useAddToQueue();
  const [sheet, setSheet] = useState<'add' | 'photos' | 'documents'>();
  const close = () => setSheet(undefined);

  const isLinked = ({ links }: { links: Subject[] }) => hasSubject(links, subject);
  const [ownPhotos, ownDocuments] = [photos.filter(isLinked), documents.filter(isLinked)];
  const otherPhotos = photos.filter((photo) => !isLinked(photo));
  const otherDocuments = documents.filter((document) => !isLinked(document) && !document.archived);
  const write = (way: 'link' | 'unlink', id: string) => ({
    projectId,
    baseVersion: 0,
    payload: { id, change: { [way]: [subject] } },
  });

  return (
    <Screen
      title="Photos and documents"
      subtitle={named?.title}
      banner={<OfflineBanner projectId={projectId} />}
      back={{ label: SUBJECT_NAMES[subject.type], href: named?.href ?? projectLink(projectId) }}
    >
      <ScrollBody
        floatingAction={
          canEdit ? { icon: 'attach', label: 'Attach', onPress: () => setSheet('add') } : undefined
        }
      >
        {ownDocuments.length > 0 && (
          <Card rows>
            {ownDocuments.map((document) => (
              <ListRow
                key={document.id}
                title={documentName(document)}
                onPress={() => router.navigate(documentLink(projectId, document.id))}
                trailing={
                  canEdit && (
                    <IconButton
                      icon="unlink-outline"
                      label={`Unlink ${document.title}`}
                      onPress={() => addToQueue(documentChangeWrite, write('unlink', document.id))}
                    />
                  )
                }
              >
                <DocumentBadges document={document} />
              </ListRow>
            ))}
          </Card>
        )}
        <Row wrap gap="md" align="flex-start">
          {ownPhotos.map((photo) => (
            <Column key={photo.id} gap="xs">
              <PhotoTile
                photo={photo}
                width={Math.floor(width)}
                onPress={() =>
                  router.navigate(photoLink(projectId, photo.id, { linkedTo: subject.id }))
                }
              />
              {canEdit && (
                <Button
                  variant="secondary"
                  label="Unlink"
                  spokenLabel={`Unlink ${photoTitle(photo)}`}
                  onPress={() => addToQueue(photoChangeWrite, write('unlink', photo.id))}
                />
              )}
            </Column>
          ))}
        </Row>
        <QueryContent query={query} what="the photos">
          {() =>
            ownPhotos.length + ownDocuments.length === 0 && (
              <EmptyState
                icon="attach"
                title="Nothing attached yet"
                message={
                  canEdit
                    ? 'Take a photo, or choose from the project’s photos and documents.'
                    : 'What editors attach will show here.'
                }
              />
            )
          }
        </QueryContent>
      </ScrollBody>
      {sheet === 'add' && (
        <AddPhotoSheet title="Attach" projectId={projectId} subject={subject} onClose={close}>
          <SheetItem
            icon="albums-outline"
            label="A photo in this project"
            disabledReason={otherPhotos.length > 0 ? undefined : NONE_LEFT}
            onPress={() => setSheet('photos')}
          />
          <SheetItem
            icon="documents-outline"
            label="A document in this project"
            disabledReason={otherDocuments.length > 0 ? undefined : NONE_LEFT}
            onPress={() => setSheet('documents')}
          />
        </AddPhotoSheet>
      )}
      {sheet === 'photos' && (
        <PhotoChooser
          photos={otherPhotos}
          onChoose={(id) => addToQueue(photoChangeWrite, write('link', id))}
          onClose={close}
        />
      )}
      {sheet === 'documents' && (
        <OptionSheet
          title="Which document?"
          options={otherDocuments.map((document) => ({
            value: document.id,
            label: documentName(document),
            badge: <DocumentBadges document={document} />,
          }))}
          onChange={(id) => addToQueue(documentChangeWrite, write('link', id))}
          onClose={close}
        />
      )}
    </Screen>
  );
}
