import type { User } from '@quoin/contract/accounts';
import type { Attachment } from '@quoin/contract/attachments';
import { changedLinks } from '@quoin/contract/evidence';
import type { QueueItem } from '@/sync/queueItem';
import type { QueuedPhotoChange } from './changeWrite';
import type { NewPhoto } from './photoWrite';

/** A photo as the screens show it, whether the server or only the queue has it. */
export interface Photo
  extends
    NewPhoto,
    Pick<Attachment, 'projectId' | 'uploadedBy' | 'uploaderName' | 'pin' | 'defect' | 'links'> {
  /** Absent once the server has it. */
  upload?: QueueItem<NewPhoto>;
}

export type GridRow =
  | { kind: 'day'; key: string; takenAt: string; count: number }
  | { kind: 'tiles'; key: string; photos: Photo[] };

/** Times are all in one ISO form, so text order is time order. Ties go by id, as on the server. */
const latestFirst = (a: Photo, b: Photo) => (a.takenAt + a.id < b.takenAt + b.id ? 1 : -1);

/** Latest first. After a lost reply both sides hold a photo, and it shows once, as done. */
export function mergePhotos(stored: Attachment[], uploads: QueueItem<NewPhoto>[], user: User) {
  const storedIds = new Set(stored.map(({ id }) => id));
  const unsent = uploads
    .filter(({ payload }) => !storedIds.has(payload.id))
    .map((upload): Photo => ({
      ...upload.payload,
      projectId: upload.projectId,
      uploadedBy: user.id,
      uploaderName: user.displayName,
      pin: null,
      defect: null,
      links: [],
      upload,
    }));
  return unsent.concat(stored).sort(latestFirst);
}

export function withChanges(photo: Photo, changes: QueueItem<QueuedPhotoChange>[]) {
  return changes
    .filter(({ state, payload }) => state === 'pending' && payload.id === photo.id)
    .reduce(
      (before, { payload: { change } }): Photo => ({
        ...before,
        ...change,
        links: changedLinks(before.links, change),
      }),
      photo,
    );
}

interface QueuedPhotos {
  uploads: QueueItem<NewPhoto>[];
  changes: QueueItem<QueuedPhotoChange>[];
  deletions: QueueItem<{ id: string }>[];
}

/** A project's photos, as they will be once the queue has been sent. */
export function shownPhotos(stored: Attachment[], queued: QueuedPhotos, user: User) {
  const going = queued.deletions
    .filter(({ state }) => state === 'pending')
    .map(({ payload }) => payload.id);
  return mergePhotos(stored, queued.uploads, user)
    .filter(({ id }) => !going.includes(id))
    .map((photo) => withChanges(photo, queued.changes));
}

/** A heading for each day in the phone's zone, with its photos in rows beneath. */
export function gridRows(photos: Photo[], columns: number) {
  const days = new Map<string, [Photo, ...Photo[]]>();
  for (const photo of photos) {
    const taken = new Date(photo.takenAt);
    const key = `${taken.getFullYear()}-${taken.getMonth()}-${taken.getDate()}`;
    const day = days.get(key);
    if (day) day.push(photo);
    else days.set(key, [photo]);
  }

  const rows: GridRow[] = [];
  for (const [key, day] of days) {
    rows.push({ kind: 'day', key, takenAt: day[0].takenAt, count: day.length });
    for (let at = 0; at < day.length; at += columns) {
      rows.push({ kind: 'tiles', key: `${key}/${at}`, photos: day.slice(at, at + columns) });
    }
  }
  return rows;
}
