import { useState } from 'react';
import type { Opening } from '@/documents/links';
import { useDocuments } from '@/documents/useDocuments';
import { pageWithTrace } from '@/measuring/traces';
import { useWorkspace } from '@/sync/useWorkspace';
import { documentsTab } from '../documents/wording';
import { MissingRecord } from '../sync/MissingRecord';
import { NoPageScreen } from './NoPageScreen';
import { PageScreen } from './PageScreen';

interface DocumentScreenProps {
  projectId: string;
  documentId: string;
  opening: Opening;
}

export function DocumentScreen({ projectId, documentId, opening: first }: DocumentScreenProps) {
  const { query, documents } = useDocuments(projectId);
  const { drafts } = useWorkspace();
  const [opening, setOpening] = useState<Opening>(() => ({
    ...first,
    page: first.page ?? pageWithTrace(drafts, projectId, documentId),
  }));
  const document = documents.find(({ id }) => id === documentId);

  if (!document) {
    return (
      <MissingRecord
        compact
        title="Document"
        back={documentsTab(projectId)}
        query={query}
        what="this document"
        absent={{
          icon: 'document-outline',
          title: 'This document is not here',
          message: 'Go back to see the project’s documents.',
        }}
      />
    );
  }

  const number = Math.max(Math.min(opening.page ?? 1, document.pages.length), 1);
  const page = document.pages[number - 1];
  const onTurn = (next: number) => setOpening({ page: next, pinPhotoId: opening.pinPhotoId });
  const shown = { document, number, onTurn };
  return page?.tiles ? (
    <PageScreen key={number} {...shown} size={page} sharpest={page.tiles} opening={opening} />
  ) : (
    <NoPageScreen {...shown} />
  );
}
