import type { Device } from './device';
import { expoBiometrics } from './expoBiometrics';
import { expoCamera } from './expoCamera';
import { expoFiles } from './expoFiles';
import { openExpoFolder } from './expoFolder';
import { expoIds } from './expoIds';
import { createExpoNetwork } from './expoNetwork';
import { expoSecrets } from './expoSecrets';
import { expoSignInBrowser } from './expoSignInBrowser';
import { expoStorage } from './expoStorage';

export function createExpoDevice(serverUrl: string): Device {
  return {
    storage: expoStorage,
    secrets: expoSecrets,
    biometrics: expoBiometrics,
    signInBrowser: expoSignInBrowser,
    ids: expoIds,
    network: createExpoNetwork(serverUrl),
    files: expoFiles,
    camera: expoCamera,
    openFolder: openExpoFolder,
    textScale: 1,
  };
}
