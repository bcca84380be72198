import { areTotalsMoving, winnerOf, type Tender } from '@/procurement/award';
import { Notice } from '../Notice';

/** Only the server levels, so the figures lag behind a decision that has not synced. */
export function WaitingNotice({ tender }: { tender: Tender }) {
  if (tender.waiting.length === 0 || winnerOf(tender)) return null;
  const message = areTotalsMoving(tender)
    ? 'These totals do not have your choice of alternate yet. You can accept a quotation once it has synced.'
    : 'The levelled totals and the recommendation will follow your decisions once they have synced.';
  return <Notice tone="warning" icon="time-outline" title="Recalculating" message={message} />;
}
