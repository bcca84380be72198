import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice, useOnline } from '@/services/useServices';
import { projectsQuery } from '@/sync/storedQuery';
import { useStored } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';

export function useProjects() {
  return useStored(projectsQuery);
}

/** Undefined until the list is there, and for a project that is not on it. */
export function useProject(projectId: string) {
  return useProjects().data?.find(({ id }) => id === projectId);
}

/** Stores the open project's lists in the background, and again on each return to it. */
export function useKeepOffline(projectId: string) {
  const { packs } = useWorkspace();
  const { network } = useDevice();
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    const stops = [packs.keep(projectId), network.onForeground(() => void packs.store(projectId))];
    return () => stops.forEach((stop) => stop());
  }, [packs, network, projectId, online]);
}

export function useOfflineState(projectId: string): 'ready' | 'storing' | 'notStored' {
  const { packs } = useWorkspace();
  const isReady = useStore(packs.readiness, (readyAt) => typeof readyAt[projectId] === 'number');
  const isStoring = useStore(packs.running, (runs) => runs[projectId] !== undefined);
  if (isReady) return 'ready';
  return isStoring ? 'storing' : 'notStored';
}
