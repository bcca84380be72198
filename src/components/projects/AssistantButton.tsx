import { router } from 'expo-router';
import type { Chat } from '@/assistant/chat';
import { assistantLink } from '@/assistant/links';
import { IconButton } from '../IconButton';

export function AssistantButton({ projectId, calculationId }: Chat) {
  return (
    <IconButton
      icon="chatbubbles-outline"
      label="Ask assistant"
      onPress={() => router.navigate(assistantLink(projectId, calculationId))}
    />
  );
}
