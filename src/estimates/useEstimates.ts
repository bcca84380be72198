import { getEstimate } from '@quoin/contract/endpoints/estimates';
import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useProject } from '@/projects/useProjects';
import { useQueueItems } from '@/sync/useQueue';
import { useRecord, useRecords } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';
import { contentOf, type Content } from './content';
import { openEditing } from './editing';
import { estimateWrite } from './estimateWrite';
import { listEntries, nameForNew } from './listEntries';
import { marksOf, markWrite } from './markWrite';
import { latestEdit, saveStateOf } from './unsynced';

export function useEditing() {
  return useWorkspace().part(openEditing);
}

export function useEstimateDrafts() {
  return Object.values(useStore(useEditing().store, (state) => state.drafts));
}

/** Drafts and queued saves show even where the server's list has never been fetched. */
export function useEstimateList(projectId: string) {
  const { data, error, refetch } = useRecords(estimateSummaryKind, projectId);
  const entries = listEntries(data ?? [], {
    saves: useQueueItems(estimateWrite, { projectId }),
    marks: useQueueItems(markWrite, { projectId }),
    drafts: useEstimateDrafts().filter((draft) => draft.projectId === projectId),
  });
  return { data: data || entries.length > 0 ? entries : undefined, error, refetch };
}

export function useNameForNew(projectId: string) {
  const entries = useEstimateList(projectId).data ?? [];
  return nameForNew(useProject(projectId)?.name ?? 'Estimate', entries);
}

/** An estimate as this phone knows it. `content` is undefined until there is any to show. */
export function useEstimate(projectId: string, estimateId: string) {
  const editing = useEditing();
  const saves = useQueueItems(estimateWrite, { projectId, record: estimateId });
  const queuedMarks = useQueueItems(markWrite, { projectId, record: estimateId });
  const draft = useStore(editing.store, (state) => state.drafts[estimateId]);
  const unsynced = { saves, draft };

  const listed = useRecord(estimateSummaryKind, projectId, estimateId).data;
  const held = useRecord(
    estimateKind,
    projectId,
    estimateId,
    listed && ((api) => api.call(getEstimate, { params: { id: estimateId } })),
  );
  const saved = held.data;

  return {
    projectId,
    estimateId,
    saved,
    /** A later version that the list tells of, and that the phone has yet to fetch. */
    newer: saved && listed && listed.serverVersion > saved.serverVersion ? listed : undefined,
    marks: marksOf(listed ?? saved, queuedMarks),
    queuedMarks,
    unsynced,
    saveState: saveStateOf(unsynced),
    content: latestEdit(unsynced)?.payload.content ?? (saved && contentOf(saved)),
    held,
    change: (changes: (content: Content) => Partial<Content>) =>
      void editing.change({ projectId, estimateId, saved, queued: saves.at(-1) }, changes),
  };
}

export type KnownEstimate = ReturnType<typeof useEstimate>;
export type OpenEstimate = KnownEstimate & { content: Content };

/**
 * The estimate as it was when a form opened. A colleague's save that arrives behind the form then
 * becomes a conflict, and the form's older values cannot overwrite it unseen.
 */
export function useAsOpened<Known extends KnownEstimate>(estimate: Known) {
  return useState(estimate)[0];
}
