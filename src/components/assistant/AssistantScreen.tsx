import { calculationLink } from '@/calculations/links';
import type { Chat } from '@/services/assistant';
import { calculationsQuery } from '@/services/calculations';
import { useProject } from '@/services/projects';
import { useStored } from '@/services/useStored';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { Conversation } from './Conversation';
import { useChatDraft } from './useAsking';

export function AssistantScreen(chat: Chat) {
  const { projectId, calculationId } = chat;
  const project = useProject(projectId);
  const calculations = useStored(calculationsQuery(projectId));
  const draft = useChatDraft(chat);

  const subject = calculationId
    ? calculations.data?.find(({ id }) => id === calculationId)?.title
    : project?.name;
  const back = calculationId
    ? { label: 'Calculation', href: calculationLink(projectId, calculationId) }
    : { label: 'Project', href: `/projects/${projectId}` };

  return (
    <Screen
      compact
      title="Assistant"
      back={back}
      pinned={subject && <Text variant="caption" numberOfLines={2}>{`About ${subject}`}</Text>}
    >
      {draft.isLoaded && <Conversation chat={chat} draft={draft} />}
    </Screen>
  );
}
