import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { assistantLink } from '@/assistant/links';
import { IconButton } from '../IconButton';

interface AssistantButtonProps {
  project: Pick<Project, 'id'>;
  calculationId?: string;
}

export function AssistantButton({ project, calculationId }: AssistantButtonProps) {
  return (
    <IconButton
      icon="chatbubbles-outline"
      label="Ask assistant"
      onPress={() => router.navigate(assistantLink(project.id, calculationId))}
    />
  );
}
