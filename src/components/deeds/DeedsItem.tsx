import { useUnreadNews } from '@/deeds/useNews';
import { SheetItem } from '../sheets/SheetItem';
import { describeNews } from './describeNews';

export function DeedsItem({ projectId, onPress }: { projectId: string; onPress: () => void }) {
  const news = useUnreadNews(projectId);
  return (
    <SheetItem
      icon="time-outline"
      label="What changed"
      detail={news && describeNews(news)}
      onPress={onPress}
    />
  );
}
