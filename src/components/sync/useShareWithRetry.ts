import type { Endpoint } from '@quoin/contract/endpoint';
import { useShareFile, type Report } from '@/sync/useShareFile';
import { confirm } from '../dialogs/dialogs';

/** Shares a file that the server makes. A failure opens a dialog that offers Retry. */
export function useShareWithRetry(failureTitle: string) {
  const { mutate, isPending } = useShareFile();

  function share<Declared extends Endpoint>(file: Report<Declared>) {
    async function onError({ message }: Error) {
      if (await confirm({ title: failureTitle, message, confirmLabel: 'Retry' })) share(file);
    }
    mutate(file, { onError });
  }

  return { share, isSharing: isPending };
}
