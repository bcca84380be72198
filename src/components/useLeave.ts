import { router, useNavigation, type Href } from 'expo-router';
import { goBack } from './TopBar';

/**
 * Gives the way off this screen once its work is done: back, or on to `next`. A slow reply may come
 * after the user has left, and must not close whatever they have opened since.
 */
export function useLeave(parent: Href) {
  const navigation = useNavigation();

  return function leave(next?: Href) {
    if (!navigation.isFocused()) return;
    if (next) router.replace(next);
    else goBack(parent);
  };
}
