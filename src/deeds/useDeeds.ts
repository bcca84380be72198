import { getDeeds } from '@quoin/contract/endpoints/deeds';
import { deedKind } from '@quoin/contract/records';
import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { replyQuery } from '@/sync/storedQuery';
import { useRecords } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';
import { earlierPages, PAGE_SIZE } from './earlierPages';

const pageQuery = (id: string, before: number) =>
  replyQuery(id, getDeeds, { params: { id }, query: { before, limit: PAGE_SIZE } });

/** A project's deeds, newest first: those that its feed carries, and any earlier that are asked for. */
export function useDeeds(projectId: string) {
  const { cache } = useWorkspace();
  const { data: latest, ...held } = useRecords(deedKind, projectId);
  const [wanted, setWanted] = useState(Infinity);
  const queries = earlierPages(latest?.at(-1)?.number ?? 1, wanted).map((before) =>
    cache.options(pageQuery(projectId, before)),
  );
  const pages = useQueries({ queries }, cache.client);

  const deeds = [...(latest ?? [])];
  const next = () => (deeds.at(-1)?.number ?? 1) - 1;
  for (const deed of pages.flatMap(({ data }) => data?.items ?? [])) {
    if (deed.number === next()) deeds.push(deed);
  }
  const firstUnshown = next();

  return {
    ...held,
    data: latest && deeds,
    /** The earlier page that has been asked for and has not come. */
    awaited: pages.find(({ data }) => !data),
    showEarlier: firstUnshown > 0 ? () => setWanted(firstUnshown - PAGE_SIZE / 2) : undefined,
  };
}
