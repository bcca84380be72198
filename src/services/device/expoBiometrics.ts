import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';
import type { BiometricResult, Biometrics } from './device';

const RESULT_OF_ERROR: Record<string, BiometricResult> = {
  system_cancel: 'interrupted',
  app_cancel: 'interrupted',
  lockout: 'lockedOut',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
  missing_usage_description: 'unavailable',
};

async function isAvailable() {
  try {
    return (
      (await LocalAuthentication.hasHardwareAsync()) &&
      (await LocalAuthentication.isEnrolledAsync())
    );
  } catch {
    return false;
  }
}

async function prompt(reason: string): Promise<BiometricResult> {
  try {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: reason,
      cancelLabel: 'Cancel',
      fallbackLabel: '',
      disableDeviceFallback: true,
    });
    if (result.success) return 'success';
    // Android reports the system's own cancelling, on leaving the app, as the user's.
    const hasLeft = AppState.currentState === 'background';
    return RESULT_OF_ERROR[result.error] ?? (hasLeft ? 'interrupted' : 'failed');
  } catch {
    // Android rejects when there is no activity to show the prompt on.
    return 'interrupted';
  }
}

export const expoBiometrics: Biometrics = { isAvailable, prompt };
