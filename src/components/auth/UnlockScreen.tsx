import { useEffect } from 'react';
import { useSession, useSessionActions } from '@/auth/useSession';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { MessageScreen, PICTURE_SIZE } from '../MessageScreen';
import { SessionNotice } from './SessionNotice';

export function UnlockScreen() {
  const session = useSessionActions();
  const name = useSession(({ user }) => user?.displayName);

  useEffect(() => void session.unlock(), [session]);

  return (
    <MessageScreen
      picture={<IconTile icon="lock-closed" size={PICTURE_SIZE} />}
      title="Unlock Quoin"
      message={`Use your face or fingerprint to carry on as ${name}.`}
    >
      <SessionNotice />
      <Button label="Unlock" icon="finger-print" onPress={session.unlock} />
      <Button variant="quiet" label="Use an email code instead" onPress={session.skipUnlock} />
    </MessageScreen>
  );
}
