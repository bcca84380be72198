import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { MessageScreen, PICTURE_SIZE } from './MessageScreen';
import { Notice } from './Notice';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <MessageScreen
      picture={<IconTile icon="construct-outline" tone="danger" size={PICTURE_SIZE} />}
      title="Something went wrong"
      message="Everything that you saved is still on this phone."
    >
      <Notice title="If it happens again, tell your administrator" message={error.message} />
      <Button label="Try again" icon="refresh" onPress={retry} />
    </MessageScreen>
  );
}
