import type { ReactNode } from 'react';
import { PaneWidthContext, usePageWidth } from './pageSize';
import { RoomContext } from './Room';

/** Lays out what is inside as if the window were this wide. */
export function PaneWidth({ width, children }: { width?: number; children: ReactNode }) {
  return (
    <PaneWidthContext value={width}>
      <PageRoom>{children}</PageRoom>
    </PaneWidthContext>
  );
}

function PageRoom({ children }: { children: ReactNode }) {
  return <RoomContext value={usePageWidth()}>{children}</RoomContext>;
}
