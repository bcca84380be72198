import { router } from 'expo-router';
import { assistantLink } from '@/assistant/links';
import type { Chat } from '@/services/assistant';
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
