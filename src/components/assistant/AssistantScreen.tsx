import { View } from 'react-native';
import type { Chat } from '@/assistant/chat';
import { calculationLink } from '@/calculations/links';
import { useCalculation } from '@/calculations/useCalculations';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { defineStyles, SPACE } from '@/theme';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { Conversation } from './Conversation';
import { useChatDraft } from './useAsking';

export function AssistantScreen(chat: Chat) {
  const { projectId, calculationId } = chat;
  const styles = useStyles();
  const project = useProject(projectId);
  const { calculation } = useCalculation(projectId, calculationId);
  const draft = useChatDraft(chat);

  const subject = calculationId ? calculation?.title : project?.name;
  const back = calculationId
    ? { label: 'Calculation', href: calculationLink(projectId, calculationId) }
    : { label: 'Project', href: projectLink(projectId) };

  return (
    <Screen
      compact
      title="Assistant"
      back={back}
      pinned={
        subject && (
          <View style={styles.subject}>
            <Text variant="caption" numberOfLines={1}>
              {subject}
            </Text>
          </View>
        )
      }
    >
      {draft.isLoaded && <Conversation chat={chat} draft={draft} />}
    </Screen>
  );
}

const useStyles = defineStyles((palette) => ({
  // Runs to the header's edges, where the chat slides under it.
  subject: {
    marginHorizontal: -SPACE.lg,
    marginBottom: -SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
}));
