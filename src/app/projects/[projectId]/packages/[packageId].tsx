import { useLocalSearchParams } from 'expo-router';
import { PackageScreen } from '@/components/quotations/PackageScreen';

export default function PackageRoute() {
  const { projectId, packageId } = useLocalSearchParams<{ projectId: string; packageId: string }>();
  return <PackageScreen projectId={projectId} packageId={packageId} />;
}
