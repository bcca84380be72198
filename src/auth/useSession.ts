import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Session } from './session';
import type { SessionState } from './sessionStore';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSessionActions() {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This component must be inside a CoreProvider.');
  return session;
}

export function useSession<Slice>(select: (state: SessionState) => Slice) {
  return useStore(useSessionActions().store, select);
}
