import type { Photo } from '@/photos/gallery';
import { useSendProgress } from '@/sync/useQueue';
import { Badge } from '../Badge';
import { SyncBadge, type SyncState } from '../sync/SyncBadge';

export function useUploadState({ upload }: Photo): {
  state: SyncState;
  label: string;
  progress?: number;
} {
  const progress = useSendProgress(upload?.id);
  if (!upload) return { state: 'synced', label: 'Upload: Done' };
  if (upload.state !== 'pending') return { state: 'failed', label: 'Failed' };
  if (progress === undefined) return { state: 'pending', label: 'Queued' };
  return { state: 'sending', label: `Uploading ${Math.floor(progress * 100)}%`, progress };
}

export function UploadBadge({ photo }: { photo: Photo }) {
  const { state, label } = useUploadState(photo);
  // Not green, which on a photo of a crack would read as repaired.
  if (state === 'synced') return <Badge icon="cloud-done-outline" label={label} />;
  return <SyncBadge state={state} label={label} />;
}
