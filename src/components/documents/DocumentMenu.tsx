import { documentName, type DocumentChange } from '@quoin/contract/documents';
import { hasRole } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { documentChangeWrite } from '@/documents/changeWrite';
import { documentLink } from '@/documents/links';
import { canBeRevised, revisionsFrom, type ShownDocument } from '@/documents/listing';
import { useDocuments } from '@/documents/useDocuments';
import { formatDate } from '@/lib/dates';
import { formatBytes } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { useProject } from '@/projects/useProjects';
import { OptionSheet } from '../sheets/OptionSheet';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';
import { LinksSheet } from '../subjects/LinksSheet';
import { useAddToQueue } from '../sync/useAddToQueue';
import { useDiscardItem } from '../sync/useDiscardItem';
import { toast } from '../Toast';
import { DocumentBadges } from './DocumentBadges';
import { KeepOne } from './Keeping';
import { NewRevisionSheet, RenameSheet } from './NamingSheets';
import { useChosenFile } from './useChosenFile';
import { useShareDocument } from './useShareDocument';

interface DocumentMenuProps {
  document: ShownDocument;
  onClose: () => void;
  /** `SheetItem`s for the page that is open. */
  children?: ReactNode;
}

const addedBy = ({ uploaderName, uploadedAt }: ShownDocument) =>
  `Added by ${uploaderName}, ${formatDate(uploadedAt)}`;

export function DocumentMenu({ document, onClose, children }: DocumentMenuProps) {
  const { id, projectId, upload, archived, links } = document;
  const { documents } = useDocuments(projectId);
  const canEdit = hasRole(useProject(projectId)?.myRole ?? 'viewer', 'editor') && !upload;
  const addToQueue = useAddToQueue();
  const discardItem = useDiscardItem();
  const { share, isSharing } = useShareDocument(document);
  const chosen = useChosenFile(projectId);
  const [step, setStep] = useState<'rename' | 'revisions' | 'links'>();
  const name = documentName(document);
  const revisions = [
    ...revisionsFrom(document, 'supersededBy', documents).reverse(),
    document,
    ...revisionsFrom(document, 'supersedes', documents),
  ];

  const makeChange = (change: DocumentChange) =>
    addToQueue(documentChangeWrite, { projectId, baseVersion: 0, payload: { id, name, change } });

  async function switchArchived() {
    onClose();
    if (await makeChange({ archived: !archived }))
      toast(archived ? 'Restored' : 'Moved to Archived');
  }

  if (chosen.file) {
    const close = () => void chosen.close().then(onClose);
    return (
      <NewRevisionSheet
        file={chosen.file}
        supersedes={document}
        onSubmit={chosen.add}
        onClose={close}
      />
    );
  }
  if (step === 'rename')
    return <RenameSheet naming={document} onChange={makeChange} onClose={onClose} />;
  if (step === 'links') {
    return (
      <LinksSheet
        projectId={projectId}
        links={links}
        onChange={canEdit ? makeChange : undefined}
        onClose={onClose}
      />
    );
  }
  if (step === 'revisions') {
    return (
      <OptionSheet
        title="Revisions"
        subtitle="The latest is first."
        options={revisions.map((one) => ({
          value: one.id,
          label: one.revision ? `Rev. ${one.revision}` : one.fileName,
          detail: addedBy(one),
          badge: <DocumentBadges document={one} />,
        }))}
        value={id}
        onChange={(chosenId) => router.navigate(documentLink(projectId, chosenId))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={name} subtitle={addedBy(document)} onClose={onClose}>
      {!upload && document.state !== 'failed' && <KeepOne document={document} all={documents} />}
      {children}
      <SheetItem
        icon="share-outline"
        label="Share the original"
        detail={`${document.fileName}, ${formatBytes(document.fileBytes)}`}
        disabledReason={isSharing ? 'Fetching the file…' : undefined}
        onPress={share}
      />
      {(canEdit || links.length > 0) && (
        <SheetItem
          icon="link-outline"
          label="Links"
          detail={links.length > 0 ? plural(links.length, 'link') : 'None yet'}
          onPress={() => setStep('links')}
        />
      )}
      {revisions.length > 1 && (
        <SheetItem
          icon="layers-outline"
          label="Revisions"
          detail={plural(revisions.length, 'revision')}
          onPress={() => setStep('revisions')}
        />
      )}
      {canEdit && canBeRevised(document) && (
        <SheetItem
          icon="duplicate-outline"
          label="Add a new revision"
          onPress={() => chosen.pick({ multiple: false })}
        />
      )}
      {canEdit && <SheetItem icon="text" label="Rename" onPress={() => setStep('rename')} />}
      {canEdit && (
        <SheetItem
          icon="archive-outline"
          label={archived ? 'Restore' : 'Archive'}
          onPress={switchArchived}
        />
      )}
      {upload && (
        <SheetItem
          danger
          icon="trash-outline"
          label="Discard"
          detail="It has not been sent yet."
          onPress={() => discardItem(upload)}
        />
      )}
    </Sheet>
  );
}
