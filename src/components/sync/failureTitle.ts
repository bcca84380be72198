import type { QueueItem } from '@/sync/queueItem';

/** Heads the notice about a failed write. `refused` is said only where the phone knows it to be so. */
export function failureTitle(
  item: Pick<QueueItem, 'isOutcomeUnknown'> | undefined,
  refused = 'The server did not take it',
) {
  return item?.isOutcomeUnknown ? 'Not yet known whether it was saved' : refused;
}
