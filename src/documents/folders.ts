import type { Device } from '@/services/device/device';

/** One user's folders. Their names are part of the stored format. */
export const documentFolders = (device: Device, userId: string) => ({
  /** Files that the server does not have yet, each under its document's id. */
  unsent: device.openFolder('documents', `unsent-documents-${userId}`),
  /** An empty file for each thing that the user has asked to keep offline. */
  wishes: device.openFolder('documents', `document-wishes-${userId}`),
  kept: device.openFolder('documents', `kept-documents-${userId}`),
  /** What has only been looked at, and can make way. */
  seen: device.openFolder('cache', `seen-documents-${userId}`),
});
