import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from './dialogs';

/**
 * Asks before any way out of a screen that holds unsaved typing. Gives a function to call once the
 * typing is saved, just before navigating, so that the way is open without waiting for a render.
 */
export function useLeaveGuard(dirty: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave = await (isSaved.current || confirmDiscard());
    if (!mayLeave) return;
    if (!isSaved.current) onDiscard?.();
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isSaved.current = true;
  };
}
