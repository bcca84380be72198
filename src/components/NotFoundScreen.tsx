import { router } from 'expo-router';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { MessageScreen, PICTURE_SIZE } from './MessageScreen';

export function NotFoundScreen() {
  return (
    <MessageScreen
      picture={<IconTile icon="compass-outline" size={PICTURE_SIZE} />}
      title="Nothing at this link"
      message="It may be mistyped, or meant for a newer version of Quoin."
    >
      <Button label="Go to Projects" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
