import type { Device } from './device';
import { expoBiometrics } from './expoBiometrics';
import { expoFiles } from './expoFiles';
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
    textScale: 1,
  };
}
