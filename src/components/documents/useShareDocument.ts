import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { openDocumentFiles } from '@/documents/documentFiles';
import type { ShownDocument } from '@/documents/listing';
import { useWorkspace } from '@/sync/useWorkspace';
import { inform } from '../dialogs/dialogs';

/** Opens the share sheet on a document's file, unless the user has left before it has come. */
export function useShareDocument(document: ShownDocument) {
  const workspace = useWorkspace();
  const download = useRef<AbortController>(undefined);
  useEffect(() => () => download.current?.abort(), []);

  function mutationFn() {
    download.current?.abort();
    download.current = new AbortController();
    return workspace.part(openDocumentFiles).share(document, download.current.signal);
  }
  const { mutate, isPending } = useMutation({ mutationFn }, workspace.cache.client);
  const onError = ({ message }: Error) => inform({ title: 'Could not open the file', message });

  return { share: () => mutate(undefined, { onError }), isSharing: isPending };
}
