import { useEffect, type ReactNode } from 'react';
import { useSession } from '@/auth/useSession';
import { dismissDialogs } from '../dialogs/dialogs';
import { BiometricOfferScreen } from './BiometricOfferScreen';
import { SignInScreen } from './SignInScreen';
import { UnlockScreen } from './UnlockScreen';

/**
 * Stands in front of every route. Sign-in and Unlock have no address of their own, so no link can
 * lead around them, and the link that opened the app is still the current one once they are passed.
 */
export function SessionGate({ children }: { children: ReactNode }) {
  const status = useSession((session) => session.status);
  const offerBiometrics = useSession((session) => session.offerBiometrics);

  // A question asked of one user must not stay on screen for the next.
  useEffect(() => dismissDialogs, [status]);

  if (status === 'locked') return <UnlockScreen />;
  if (status !== 'signedIn') return <SignInScreen />;
  return offerBiometrics ? <BiometricOfferScreen /> : children;
}
