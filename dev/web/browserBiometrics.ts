import type { BiometricResult, Biometrics } from '@/services/device/device';
import { BIOMETRICS_KEY } from './settings';

const RESULTS: BiometricResult[] = ['success', 'failed', 'interrupted', 'lockedOut', 'unavailable'];

function chosenResult() {
  const chosen = localStorage.getItem(BIOMETRICS_KEY) ?? 'success';
  return RESULTS.find((result) => result === chosen) ?? 'failed';
}

export const browserBiometrics: Biometrics = {
  isAvailable: async () => chosenResult() !== 'unavailable',
  prompt: async () => chosenResult(),
};
