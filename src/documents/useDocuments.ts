import { getDocuments } from '@quoin/contract/endpoints/documents';
import { documentKind } from '@quoin/contract/records';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useOnline } from '@/services/useServices';
import { useQueueItems } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { documentChangeWrite } from './changeWrite';
import { documentWrite } from './documentWrite';
import { mergeDocuments } from './listing';

const SEARCH_PAUSE_MS = 250;

/** A project's documents, as they will be once the queue has been sent. */
export function useDocuments(projectId: string) {
  const { user } = useWorkspace();
  const query = useRecords(documentKind, projectId);
  const uploads = useQueueItems(documentWrite, { projectId });
  const changes = useQueueItems(documentChangeWrite, { projectId });
  const { data } = query;
  const documents = useMemo(
    () => mergeDocuments(data ?? [], uploads, changes, user),
    [data, uploads, changes, user],
  );
  return { query, documents };
}

/** The documents whose pages hold these words, which only the server knows. */
export function usePageSearch(projectId: string, words: string, archived: boolean) {
  const [q] = useDebounce(words, SEARCH_PAUSE_MS);
  const online = useOnline();
  const { data, error } = useLive(
    [projectId, 'page search', q, archived],
    (api, signal) =>
      api.list(getDocuments, {
        params: { id: projectId },
        query: { q, archived: String(archived) },
        signal,
      }),
    { enabled: online && q !== '' },
  );
  const found = q === words ? data : undefined;
  const isUnavailable = words !== '' && !found && (!online || error !== null);
  return { found, isUnavailable, isSearching: words !== '' && !found && !isUnavailable };
}
