import { useLocalSearchParams } from 'expo-router';
import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <SearchScreen projectId={projectId} />;
}
