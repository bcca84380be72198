import { useState } from 'react';
import { useSession, useSessionActions } from '@/auth/useSession';
import { QuoinMark } from '../brand/QuoinMark';
import { Button } from '../Button';
import { MessageScreen } from '../MessageScreen';
import { Text } from '../Text';
import { SessionNotice } from './SessionNotice';

export function SignInScreen() {
  const session = useSessionActions();
  const isSigningIn = useSession((state) => state.isSigningIn);
  const canUnlock = useSession((state) => state.canUnlock);
  const [isOpening, setOpening] = useState(false);

  async function signIn() {
    setOpening(true);
    await session.signIn();
    setOpening(false);
  }

  return (
    <MessageScreen
      picture={<QuoinMark size={128} />}
      title="Quoin"
      message="Your calculations, estimates and quotations on site, with or without a signal."
    >
      <SessionNotice />
      <Button label="Sign in" busy={isOpening || isSigningIn} onPress={signIn} />
      {canUnlock && (
        <Button
          variant="secondary"
          icon="finger-print"
          label="Try biometric unlock"
          onPress={session.unlock}
        />
      )}
      <Text variant="caption" align="center">
        Use the same account as on the web. We will email you a code.
      </Text>
    </MessageScreen>
  );
}
