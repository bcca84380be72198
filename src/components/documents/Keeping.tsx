import type { ProjectDocument } from '@quoin/contract/documents';
import { useKeeper, useKeeping, useKept } from '@/documents/useKeeping';
import { ALL_CURRENT, offlineBytes, wishesFor } from '@/documents/wishes';
import { formatBytes } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { isApiError } from '@/services/http/apiError';
import { confirm } from '../dialogs/dialogs';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { toast } from '../Toast';
import { ToggleRow } from '../ToggleRow';

/** A slip of the thumb must not cost a download that cannot be made again on site. */
export function useKeepSwitch(projectId: string) {
  const keeper = useKeeper();
  const onError = () => toast('That could not be changed. Check the phone’s free space.', 'danger');
  return {
    keep: (wish: string) => keeper.keep(projectId, wish).catch(onError),

    async drop(wishes?: string[]) {
      const isWanted = await confirm({
        title: 'Stop keeping offline?',
        message:
          'What was kept is removed from this phone, and will need a connection to open. Marks and measurements stay.',
        confirmLabel: 'Remove',
        danger: true,
      });
      if (isWanted) await keeper.drop(projectId, wishes).catch(onError);
    },
  };
}

function sizeOf(documents: ProjectDocument[]) {
  const size = formatBytes(documents.reduce((sum, document) => sum + offlineBytes(document), 0));
  return documents.some(({ state }) => state === 'preparing') ? `${size} so far` : size;
}

export function KeepOne({ document, all }: { document: ProjectDocument; all: ProjectDocument[] }) {
  const { keep, drop } = useKeepSwitch(document.projectId);
  const wishes = wishesFor(document, all, useKeeping(document.projectId).wishes);
  const isWithAll = wishes.includes(ALL_CURRENT);
  const size = sizeOf([document]);
  return (
    <ToggleRow
      icon="cloud-download-outline"
      title="Keep offline"
      subtitle={isWithAll ? `${size}, kept with all current documents` : size}
      value={wishes.length > 0}
      disabled={isWithAll}
      onChange={(isOn) => (isOn ? keep(document.id) : drop(wishes))}
    />
  );
}

export function KeepAll({ projectId }: { projectId: string }) {
  const keeper = useKeeper();
  const { keep, drop } = useKeepSwitch(projectId);
  const kept = useKept(projectId);
  const { current, held, bytes, error } = kept;
  const progress = `${formatBytes(held)} of ${formatBytes(bytes)}`;
  const isCut = isApiError(error, 'unreachable');
  if (current.length === 0) return null;
  return (
    <Column gap="sm">
      <ToggleRow
        title="Keep all current offline"
        subtitle={`${plural(current.length, 'document')}, ${sizeOf(current)}, and later ones`}
        value={kept.wishes.includes(ALL_CURRENT)}
        onChange={(isOn) => (isOn ? keep(ALL_CURRENT) : drop([ALL_CURRENT]))}
      />
      {kept.isCounted && held < bytes && (
        <>
          <ProgressBar label="Stored so far" value={held / bytes} valueText={progress} />
          <Text variant="caption">
            {isCut ? `${progress}. It goes on when there is a connection.` : progress}
          </Text>
          {error && !isCut && (
            <Notice
              tone="warning"
              message={error.message}
              action={{ label: 'Retry', onPress: () => keeper.resume(projectId) }}
            />
          )}
        </>
      )}
    </Column>
  );
}
