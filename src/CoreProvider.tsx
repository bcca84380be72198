import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '@/auth/useSession';
import type { Core } from '@/core';
import { ServicesContext } from '@/services/useServices';
import { useQueryManagers } from '@/sync/useQueryManagers';
import { WorkspaceContext } from '@/sync/useWorkspace';

export function CoreProvider({ core, children }: { core: Core; children: ReactNode }) {
  const workspace = useStore(core.session.store, (state) => state.workspace);
  useQueryManagers(core.connection, workspace?.cache.client);
  return (
    <ServicesContext value={core}>
      <SessionContext value={core.session}>
        <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
      </SessionContext>
    </ServicesContext>
  );
}
