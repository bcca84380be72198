import { useSessionActions } from '@/auth/useSession';
import { toast } from '../Toast';

/** Turns biometric unlock on or off, and says how that went. */
export function useBiometricsSwitch() {
  const session = useSessionActions();
  return async function switchBiometrics(enabled: boolean) {
    const state = enabled ? 'on' : 'off';
    if (await session.setBiometrics(enabled)) toast(`Biometric unlock is ${state}`);
    else toast(`Biometric unlock was not turned ${state}. Try again in Settings.`, 'danger');
  };
}
