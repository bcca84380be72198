import { router, type Href } from 'expo-router';
import { createContext, useContext } from 'react';

/** The room that a list leaves beside it: down to its screen's bar, or to the foot of the window. */
export interface DetailPlace {
  height?: number;
  bottomInset: number;
}

/** What a screen knows of the part of a tablet's window that it is drawn in. */
export interface Pane {
  /** How wide a list is. There is none while the window is too narrow for two panes. */
  listWidth?: number;
  offerPlace(place?: DetailPlace): void;
  /** From a list, the link takes the place of whatever is open beside it. */
  open(link: Href): void;
  isOpen(link: Href): boolean;
  /** On a list: how much of it a detail covers. */
  covered?: 'beside' | 'wholly';
  /** On a list with a detail: goes back from both, or to `parent` if nothing is behind. */
  leaveBoth?(parent: Href): void;
  /** On a detail: the list that it stands beside. */
  list?: { isHidden: boolean; toggle(): void };
}

const WHOLE_WINDOW: Pane = {
  offerPlace() {},
  open: (link) => router.navigate(link),
  isOpen: () => false,
};

export const PaneContext = createContext(WHOLE_WINDOW);

export const usePane = () => useContext(PaneContext);

export interface Leading {
  /** The screen that a tap opens. A list marks the item whose screen is open beside it. */
  link?: Href;
  onPress?: () => void;
}

export function useLeading({ link, onPress }: Leading) {
  const pane = usePane();
  const isOpen = link !== undefined && pane.isOpen(link);

  function press() {
    onPress?.();
    if (link) pane.open(link);
  }

  return { isOpen, press: link || onPress ? press : undefined };
}
