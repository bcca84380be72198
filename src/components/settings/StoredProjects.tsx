import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useStore } from 'zustand';
import { useDocumentBytes } from '@/documents/useKeeping';
import { formatAgo } from '@/lib/dates';
import { joined } from '@/lib/joined';
import { formatBytes } from '@/lib/numbers';
import { useNow } from '@/lib/useNow';
import { removeFromPhone } from '@/projects/projectList';
import { useStoredBytes } from '@/projects/useOfflineState';
import { useProjects } from '@/projects/useProjects';
import { isOnScreen } from '@/sync/onScreen';
import { useWorkspace } from '@/sync/useWorkspace';
import { Card } from '../Card';
import { confirm } from '../dialogs/dialogs';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { OfflineBadge } from '../projects/OfflineBadge';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { toast } from '../Toast';
import { KeptDocuments } from './KeptDocuments';

export function StoredProjects() {
  const stored = useStore(useWorkspace().stored);
  const projects = useProjects().data?.filter(({ id }) => stored[id]?.length) ?? [];
  return (
    <Column>
      <SectionLabel>On this phone</SectionLabel>
      {projects.length > 0 ? (
        <Card rows>
          {projects.map((project) => (
            <Fragment key={project.id}>
              <StoredRow project={project} checkedAt={stored[project.id]?.feed.checkedAt} />
              <KeptDocuments projectId={project.id} code={project.code} />
            </Fragment>
          ))}
        </Card>
      ) : (
        <Notice
          icon="cloud-download-outline"
          message="Open a project to store it for use offline."
        />
      )}
    </Column>
  );
}

function StoredRow({ project, checkedAt }: { project: Project; checkedAt: number | undefined }) {
  const workspace = useWorkspace();
  const { id, code, name } = project;
  const bytes = useStoredBytes(id);
  const documentBytes = useDocumentBytes(id);
  const now = useNow();
  const facts = [
    `Records ${formatBytes(bytes.records)}`,
    bytes.files > 0 && `images ${formatBytes(bytes.files)}`,
    documentBytes > 0 && `documents ${formatBytes(documentBytes)}`,
  ];

  async function remove() {
    const isWanted = await confirm({
      title: `Remove ${name} from this phone?`,
      message:
        'It stays on the server, and your unsent changes are kept. It will need a connection to open, and is then stored again.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!isWanted) return;
    // A screen of it that stayed open behind Settings would fetch it again at once.
    if (isOnScreen(workspace.cache.client, id)) router.dismissTo('/');
    await removeFromPhone(workspace, id).then(
      () => toast('Removed from this phone'),
      () => toast('That could not be removed. Try again.', 'danger'),
    );
  }

  return (
    <ListRow
      code={code}
      title={name}
      subtitle={joined(facts)}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove ${name} from this phone`}
          onPress={remove}
        />
      }
    >
      <Row wrap>
        <OfflineBadge projectId={id} />
        {checkedAt !== undefined && (
          <Text variant="caption">Checked {formatAgo(checkedAt, now)}</Text>
        )}
      </Row>
    </ListRow>
  );
}
