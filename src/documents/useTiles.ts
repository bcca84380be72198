import { useState } from 'react';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { openDocumentFiles } from './documentFiles';
import { createPageTiles, tileUri } from './pageTiles';
import type { ProjectPage } from './shelf';

const THUMBNAIL_KEPT_MS = 10_000;

/** For a component that shows one page all its life. */
export function usePageTiles(page: ProjectPage) {
  const files = useWorkspace().part(openDocumentFiles);
  const [tiles] = useState(() => createPageTiles(files.tilesOf(page)));
  return tiles;
}

/** The address of a page's first tile, which shows it whole. */
export function usePageThumbnail(page: ProjectPage, { enabled }: { enabled: boolean }) {
  const files = useWorkspace().part(openDocumentFiles);

  async function load() {
    const source = files.tilesOf(page);
    const [held] = await source.read([0]);
    return tileUri(held ?? (await source.fetch([0]))[0]!);
  }
  const options = { enabled, staleTime: Infinity, gcTime: THUMBNAIL_KEPT_MS };
  return useLive([page.projectId, 'thumbnail', page.documentId, page.page], load, options).data;
}
