import type { Device } from '@/services/device/device';

/** What is known of a photo from the moment that it is taken. */
export interface Shot {
  projectId: string;
  id: string;
  takenAt: string;
}

// These names are part of the stored format. A name says all that is known of its photo, so one
// move into the folder makes a photo safe, and no record can fall out of step with its file.
const SHOT_NAME = /^([^_]+)_([^_]+)_(\d+)\.(?:jpg|original)$/;

const stemOf = ({ projectId, id, takenAt }: Shot) => `${projectId}_${id}_${Date.parse(takenAt)}`;

/** The file as the picker gave it. It stays until the one to upload has proved whole. */
export const originalName = (shot: Shot) => `${stemOf(shot)}.original`;
export const uploadName = (shot: Shot) => `${stemOf(shot)}.jpg`;

export function shotOfName(name: string): Shot | undefined {
  const [, projectId, id, time] = SHOT_NAME.exec(name) ?? [];
  if (!projectId || !id) return undefined;
  return { projectId, id, takenAt: new Date(Number(time)).toISOString() };
}

/** Holds the photos that the server does not have yet. */
export function unsentFolder(device: Device, userId: string) {
  return device.openFolder('documents', `photos-${userId}`);
}
