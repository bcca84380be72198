import { useState } from 'react';
import { messagesQuery, type Chat } from '@/assistant/chat';
import { toExchanges } from '@/assistant/exchanges';
import { useStored } from '@/sync/useStored';
import { Button } from '../Button';
import { QueryContent } from '../sync/QueryContent';
import { ExchangeCards } from './ExchangeCards';

export function EarlierMessages({ chat, cursor }: { chat: Chat; cursor: string }) {
  const [isShown, setShown] = useState(false);
  const query = useStored(messagesQuery(chat, cursor), { enabled: isShown });
  if (!isShown) {
    return <Button variant="quiet" label="Show earlier messages" onPress={() => setShown(true)} />;
  }
  return (
    <QueryContent query={query} what="the earlier messages">
      {({ items, nextCursor }) => (
        <>
          {nextCursor && <EarlierMessages chat={chat} cursor={nextCursor} />}
          {toExchanges(items).map((exchange) => (
            <ExchangeCards key={exchange.id} projectId={chat.projectId} exchange={exchange} />
          ))}
        </>
      )}
    </QueryContent>
  );
}
