import { View } from 'react-native';
import { capabilitiesQuery, contextOf, messagesQuery, type Chat } from '@/assistant/chat';
import { toExchanges } from '@/assistant/exchanges';
import { useOnline } from '@/services/useServices';
import { useStored } from '@/sync/useStored';
import { SPACE } from '@/theme';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { Column, Row } from '../Layout';
import { ScrollBody } from '../ScrollBody';
import { QueryContent } from '../sync/QueryContent';
import { Composer } from './Composer';
import { EarlierMessages } from './EarlierMessages';
import { ExchangeCards } from './ExchangeCards';
import { Unanswered } from './Unanswered';
import { useAsking, type ChatDraft } from './useAsking';
import { useNewestInView } from './useNewestInView';

export function Conversation({ chat, draft }: { chat: Chat; draft: ChatDraft }) {
  const { contextType } = contextOf(chat);
  const online = useOnline();
  const capabilities = useStored(capabilitiesQuery).data;
  const query = useStored(messagesQuery(chat));
  const { items = [], nextCursor } = query.data ?? {};
  const asking = useAsking(
    chat,
    draft,
    items.map(({ replyTo }) => replyTo),
  );

  const exchanges = toExchanges(items, asking.open);
  const newest = exchanges.at(-1);
  const { scroller, chatProps, measure } = useNewestInView(newest?.id, Boolean(newest?.reply));
  const questions = capabilities?.questions.filter((it) => it.contextType === contextType) ?? [];

  const welcome = !newest && (
    <EmptyState
      icon="chatbubbles-outline"
      title={`Ask about this ${contextType}`}
      message="Every proposal is computed before you see it, and nothing changes until you confirm."
    />
  );

  return (
    <ScrollBody
      ref={scroller}
      footer={
        <Composer asking={asking} hasModel={capabilities?.hasModel} problem={draft.problem} />
      }
    >
      <Column
        gap="lg"
        role="log"
        aria-label="Messages"
        style={{ marginTop: SPACE.sm }}
        {...chatProps}
      >
        {online ? (
          <QueryContent query={query} what="this chat">
            {() => welcome}
          </QueryContent>
        ) : (
          welcome
        )}
        {nextCursor && <EarlierMessages chat={chat} cursor={nextCursor} />}
        {exchanges.map((exchange) => (
          <View key={exchange.id} onLayout={(event) => measure(exchange.id, event)}>
            <ExchangeCards projectId={chat.projectId} exchange={exchange}>
              {exchange.open && <Unanswered question={exchange.open} asking={asking} />}
            </ExchangeCards>
          </View>
        ))}
      </Column>
      {!asking.isWaiting && (
        <Row wrap style={{ justifyContent: newest ? 'flex-end' : 'center' }}>
          {questions.map(({ key, label }) => (
            <Chip
              key={key}
              label={label}
              disabled={!online}
              onPress={() => asking.ask({ text: label, question: key })}
            />
          ))}
        </Row>
      )}
    </ScrollBody>
  );
}
