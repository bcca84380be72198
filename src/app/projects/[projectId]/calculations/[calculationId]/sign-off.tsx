import { useLocalSearchParams } from 'expo-router';
import { SignOffScreen } from '@/components/signOff/SignOffScreen';

export default function SignOffRoute() {
  const { projectId, calculationId } = useLocalSearchParams<{
    projectId: string;
    calculationId: string;
  }>();
  return <SignOffScreen projectId={projectId} calculationId={calculationId} />;
}
