import { useLocalSearchParams } from 'expo-router';
import { DocumentScreen } from '@/components/viewer/DocumentScreen';
import { readOpening, type Opening } from '@/documents/links';

export default function DocumentRoute() {
  const params = useLocalSearchParams<
    { projectId: string; documentId: string } & Partial<Record<keyof Opening, string>>
  >();
  const { projectId, documentId, ...opening } = params;
  return (
    <DocumentScreen
      key={JSON.stringify(params)}
      projectId={projectId}
      documentId={documentId}
      opening={readOpening(opening)}
    />
  );
}
