import { documentName } from '@quoin/contract/documents';
import { useState, type ComponentProps } from 'react';
import { formatBytes } from '@/lib/numbers';
import { Button } from '../Button';
import { DocumentBadges } from '../documents/DocumentBadges';
import { DocumentMenu } from '../documents/DocumentMenu';
import { useShareDocument } from '../documents/useShareDocument';
import { documentsTab } from '../documents/wording';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { FailedWrite } from '../sync/FailedWrite';
import { PageTurner, type OpenPage } from './PageTurner';
import { SupersededBar } from './Superseded';

function reasonFor({ document, number }: OpenPage): ComponentProps<typeof EmptyState> {
  const { upload, state, pages, fileName, fileBytes } = document;
  const failure = pages[number - 1]?.failure ?? document.failure;
  if (failure)
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: 'This cannot be shown',
      message: failure,
    };
  if (upload) {
    const message = 'It is saved on this phone. Its pages can be shown once the server has it.';
    return { icon: 'cloud-upload-outline', title: 'Not sent yet', message };
  }
  if (state === 'preparing') {
    return {
      icon: 'hourglass-outline',
      title: 'This page is being prepared',
      message: 'It opens here as soon as it is ready.',
    };
  }
  const message = `${formatBytes(fileBytes)}. Quoin shows PDFs and images. Another app can open this.`;
  return { icon: 'document-attach-outline', title: fileName, message };
}

/** A document, or one page of it, that has no picture: why, and the way to its file. */
export function NoPageScreen(open: OpenPage) {
  const { document, number } = open;
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { share, isSharing } = useShareDocument(document);
  return (
    <Screen
      compact
      title={documentName(document)}
      back={documentsTab(document.projectId)}
      actions={
        <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setMenuOpen(true)} />
      }
    >
      <SupersededBar document={document} page={number} />
      <ScrollBody
        footer={
          <Button
            icon="share-outline"
            label="Open in another app"
            busy={isSharing}
            onPress={share}
          />
        }
      >
        {document.upload && <FailedWrite items={[document.upload]} />}
        <Column align="center">
          <EmptyState {...reasonFor(open)} />
          {document.state !== 'failed' && <DocumentBadges document={document} />}
          {document.pages.length > 1 && <PageTurner {...open} />}
        </Column>
      </ScrollBody>
      {isMenuOpen && <DocumentMenu document={document} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
