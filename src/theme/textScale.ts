import { createContext, useContext } from 'react';
import { LARGEST_TEXT_SCALE } from './typeScale';

/** The user's font scale. The kit applies it itself, so layout can follow the same number. */
export const TextScaleContext = createContext(1);

export function useTextScale() {
  return Math.min(useContext(TextScaleContext), LARGEST_TEXT_SCALE);
}

/** Whether text is so large that things set side by side should stack instead. */
export function useLargeText() {
  return useTextScale() >= 1.4;
}

/** The bars at the top and the foot are always there, so they must leave the page its room. */
export function useBarTextScale() {
  return Math.min(useTextScale(), 1.5);
}
