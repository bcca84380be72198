import { createContext, useContext, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { SessionState } from '@/stores/sessionStore';
import type { Core } from './core';

const CoreContext = createContext<Core | undefined>(undefined);

export function CoreProvider({ core, children }: { core: Core; children: ReactNode }) {
  return <CoreContext value={core}>{children}</CoreContext>;
}

export function useCore() {
  const core = useContext(CoreContext);
  if (!core) throw new Error('This component must be inside a CoreProvider.');
  return core;
}

export function useDevice() {
  return useCore().device;
}

/** Whether our own server can be reached, whatever the signal bars say. */
export function useOnline() {
  return useStore(useCore().connection.store, (state) => state.online);
}

export function useSession<Slice>(select: (state: SessionState) => Slice) {
  return useStore(useCore().session.store, select);
}

export function useWorkspace() {
  const workspace = useSession((state) => state.workspace);
  if (!workspace) throw new Error('This screen must only be shown to a signed-in user.');
  return workspace;
}
