import type { ReactNode } from 'react';
import { formatDateTime } from '@/lib/dates';
import { CATEGORY_LABELS, photoTitle } from '@/photos/categories';
import type { Photo } from '@/photos/gallery';
import { useWorkspace } from '@/sync/useWorkspace';
import { Badge } from '../Badge';
import { Button, ButtonRow } from '../Button';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { failureTitle } from '../sync/failureTitle';
import { Text } from '../Text';
import { DefectBadge } from './DefectBadge';
import { PhotoMenu } from './PhotoMenu';
import { StuckChange } from './StuckChange';
import { UploadBadge } from './UploadBadge';

interface PhotoDetailsProps {
  photo: Photo;
  canEdit: boolean;
  onShare: () => void;
  onDiscard: () => void;
  /** Buttons at the end of the last line, where they keep their place from photo to photo. */
  children: ReactNode;
}

export function PhotoDetails({ photo, canEdit, onShare, onDiscard, children }: PhotoDetailsProps) {
  const { queue } = useWorkspace();
  const { upload } = photo;
  const hasFailed = upload?.state !== 'pending';
  return (
    <>
      {upload?.lastError && (
        <Notice
          tone={hasFailed ? 'danger' : 'warning'}
          title={
            hasFailed
              ? failureTitle(upload, 'Not uploaded, but safe on this phone')
              : 'Quoin will try again'
          }
          message={upload.lastError}
        >
          <ButtonRow compact>
            <Button variant="secondary" label="Discard" onPress={onDiscard} />
            <Button variant="secondary" label="Share" onPress={onShare} />
            <Button label="Retry" onPress={() => queue.retry(upload.id)} />
          </ButtonRow>
        </Notice>
      )}
      <StuckChange photoId={photo.id} />
      <Row>
        <Column fill gap="none">
          <Text variant="strong">{photoTitle(photo)}</Text>
          <Text variant="caption">
            {photo.uploaderName} · {formatDateTime(photo.takenAt)}
          </Text>
        </Column>
        <PhotoMenu photo={photo} canEdit={canEdit} />
      </Row>
      <Row>
        <Row fill wrap>
          {photo.defect && <DefectBadge defect={photo.defect} />}
          {photo.pin && <Badge icon="location" label="Pinned" />}
          <Badge label={CATEGORY_LABELS[photo.category]} />
          <UploadBadge photo={photo} />
        </Row>
        {children}
      </Row>
    </>
  );
}
