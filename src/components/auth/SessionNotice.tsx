import { View } from 'react-native';
import { useSession } from '@/auth/useSession';
import { Notice } from '../Notice';

/** Why Sign-in or Unlock is showing, or what just went wrong there. */
export function SessionNotice() {
  const notice = useSession((session) => session.notice);
  if (!notice) return null;
  return (
    <View role="alert" aria-live="polite">
      <Notice tone="warning" title={notice} />
    </View>
  );
}
