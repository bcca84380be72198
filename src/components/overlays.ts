import { useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

/** The open sheets and dialogs, lowest first. */
const useOverlayIds = create<string[]>(() => []);

export function useIsPageCovered() {
  return useOverlayIds((ids) => ids.length > 0);
}

/**
 * Makes the caller a layer over the page: Android's back button closes it, and whatever it covers
 * is hidden from screen readers. These are not native modals, since iOS refuses to open the camera
 * or the share sheet while one of those is closing.
 */
export function useOverlay(onBack: () => void) {
  const id = useId();
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayIds.setState((ids) => [...ids, id], true);
    return () => useOverlayIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, []);

  return id;
}

export function useIsTopOverlay(id: string) {
  return useOverlayIds((ids) => ids.at(-1) === id);
}
