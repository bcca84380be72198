import type { Endpoint } from '@quoin/contract/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { FILE_TYPES, fileName, type FileType } from '@/lib/fileTypes';
import type { Files, SharedFile } from '@/services/device/device';
import type { ServerFile } from '@/services/http/api';
import { useDevice } from '@/services/useServices';
import { useWorkspace } from './useWorkspace';

export interface Report<Declared extends Endpoint = Endpoint> extends ServerFile<Declared> {
  /** Becomes the file's name. */
  title: string;
}

const NOT_SHARED = 'The file could not be shared. Check that the phone has free space.';

export async function shareBytes(
  files: Files,
  title: string,
  type: FileType,
  bytes: SharedFile['bytes'],
) {
  const { mimeType, uti } = FILE_TYPES[type];
  await files.share({ name: fileName(title, type), mimeType, uti, bytes }).catch((cause) => {
    throw new Error(NOT_SHARED, { cause });
  });
}

/** Downloads a file and opens the share sheet, unless the user has left the screen by then. */
export function useShareFile() {
  const { api, cache } = useWorkspace();
  const { files } = useDevice();
  const download = useRef<AbortController>(undefined);
  useEffect(() => () => download.current?.abort(), []);

  async function share({ endpoint, call, type, title }: Report) {
    download.current?.abort();
    download.current = new AbortController();
    const bytes = await api.report(endpoint, { ...call, signal: download.current.signal }, type);
    await shareBytes(files, title, type, bytes);
  }

  return useMutation({ mutationFn: share }, cache.client);
}
