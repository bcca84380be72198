import { useIsFocused } from 'expo-router';
import { usePane } from './pane';

/** Whether a screen is in front or, on a tablet, stands beside the one that is. */
export function useInSight() {
  const { covered } = usePane();
  return useIsFocused() || covered === 'beside';
}
