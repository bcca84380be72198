import { InboxScreen } from '@/components/inbox/InboxScreen';
import { ListPane } from '@/components/ListPane';

export default function InboxRoute() {
  return (
    <ListPane icon="file-tray-full-outline" prompt="What you choose opens here.">
      <InboxScreen />
    </ListPane>
  );
}
