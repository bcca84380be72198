import { createContext, useContext, type ReactNode } from 'react';

/** How wide a line of text can be here. It is known before layout, so that nothing jumps. */
export const RoomContext = createContext(Infinity);

/** Tells the text inside how much of the width goes to padding and icons. */
export function Narrower({ by, children }: { by: number; children: ReactNode }) {
  return <RoomContext value={useContext(RoomContext) - by}>{children}</RoomContext>;
}
