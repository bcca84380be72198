import type { Device } from '@/services/device/device';
import { expoIds } from '@/services/device/expoIds';
import { createExpoNetwork } from '@/services/device/expoNetwork';
import { browserBiometrics } from './browserBiometrics';
import { browserCamera } from './browserCamera';
import { browserFiles } from './browserFiles';
import { openBrowserFolder } from './browserFolder';
import { browserSignIn } from './browserSignIn';
import { browserSecrets, createBrowserStorage } from './browserStorage';
import { TEXT_SCALE_KEY } from './settings';

export function createBrowserDevice(serverUrl: string): Device {
  return {
    storage: createBrowserStorage(),
    secrets: browserSecrets,
    biometrics: browserBiometrics,
    signInBrowser: browserSignIn,
    ids: expoIds,
    network: createExpoNetwork(serverUrl),
    files: browserFiles,
    camera: browserCamera,
    openFolder: openBrowserFolder,
    textScale: Number(localStorage.getItem(TEXT_SCALE_KEY)) || 1,
  };
}
