import { useLocalSearchParams } from 'expo-router';
import { ListPane } from '@/components/ListPane';
import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ListPane icon="search-outline" prompt="What you find opens here.">
      <SearchScreen projectId={projectId} />
    </ListPane>
  );
}
