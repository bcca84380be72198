import { useLocalSearchParams } from 'expo-router';
import { IssueScreen, type IssueParams } from '@/components/packs/IssueScreen';

export default function IssueRoute() {
  const { projectId, reissues, item } = useLocalSearchParams<IssueParams>();
  return <IssueScreen projectId={projectId} reissues={reissues} item={item} />;
}
