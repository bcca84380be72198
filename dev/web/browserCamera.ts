import type { Camera } from '@/services/device/camera';
import { expoCamera } from '@/services/device/expoCamera';
import { CAMERA_DENIED_KEY } from './settings';

/** Expo's picker opens a file chooser in a browser, which needs no permission and has no settings. */
export const browserCamera: Camera = {
  ...expoCamera,
  pick: async (source) =>
    localStorage.getItem(CAMERA_DENIED_KEY) ? 'denied' : expoCamera.pick(source),
  openSettings: async () => localStorage.removeItem(CAMERA_DENIED_KEY),
};
