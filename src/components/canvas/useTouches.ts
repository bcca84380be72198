import { isOn, type Point, type Size } from '@quoin/contract/points';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { feel } from '@/lib/haptics';
import { keptOn, toSurface, type Placing } from '@/lib/viewport';
import { aimed, drawn, snapped, type Touch } from './dragging';
import type { CanvasTool, Drag } from './tool';

/** Turns what one finger does on the screen into the tool's points. */
export function useTouches(surface: Size, tool: CanvasTool) {
  // Touches come faster than renders, and each builds on the one before.
  const [store] = useState(() => createStore<{ drag?: Drag }>(() => ({})));

  function onTap(at: Point, placing: Placing) {
    const exact = toSurface(placing, at);
    if (!isOn(surface, exact)) return;
    const point = keptOn(surface, exact);
    if (tool.does === 'tap') tool.onTap(point, placing.scale);
    if (tool.does !== 'place') return;
    feel('chosen');
    tool.onDone([...tool.points, snapped(point, tool.points, placing.scale)]);
  }

  function onMove(touch: Touch) {
    const before = store.getState().drag;
    if (!before && tool.does === 'place') feel('switched');
    const drag =
      tool.does === 'place' ? aimed(surface, tool.points, touch) : drawn(surface, before, touch);
    store.setState({ drag });
  }

  function onLift(isMeant: boolean, scale: number) {
    const { drag } = store.getState();
    store.setState({ drag: undefined });
    if (isMeant && drag && tool.does !== 'tap') tool.onDone(drag.points, scale);
  }

  return { drag: useStore(store, ({ drag }) => drag), onTap, onMove, onLift };
}
