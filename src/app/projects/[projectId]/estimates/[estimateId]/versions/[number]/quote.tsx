import { useLocalSearchParams } from 'expo-router';
import { QuoteScreen } from '@/components/estimates/quote/QuoteScreen';
import type { EstimateParams } from '@/components/estimates/WithEstimate';

export default function QuoteRoute() {
  const { projectId, estimateId, number } = useLocalSearchParams<
    EstimateParams & { number: string }
  >();
  return <QuoteScreen projectId={projectId} estimateId={estimateId} number={Number(number)} />;
}
