import { useLocalSearchParams } from 'expo-router';
import { EditInputsScreen } from '@/components/calculations/EditInputsScreen';

export default function EditInputsRoute() {
  const { projectId, calculationId, item } = useLocalSearchParams<{
    projectId: string;
    calculationId: string;
    item?: string;
  }>();
  return <EditInputsScreen projectId={projectId} calculationId={calculationId} item={item} />;
}
