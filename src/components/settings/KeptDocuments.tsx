import { useKept } from '@/documents/useKeeping';
import { formatBytes } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { useKeepSwitch } from '../documents/Keeping';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

/** Draws nothing for a project that keeps none. */
export function KeptDocuments({ projectId, code }: { projectId: string; code: string }) {
  const { wishes, wished, held, bytes } = useKept(projectId);
  const { drop } = useKeepSwitch(projectId);
  if (wishes.length === 0) return null;
  const size = held < bytes ? `${formatBytes(held)} of ${formatBytes(bytes)}` : formatBytes(bytes);
  return (
    <ListRow
      leading={<IconTile icon="documents-outline" />}
      title={`${plural(wished.length, 'document')} ${held < bytes ? 'to keep' : 'kept'} offline`}
      subtitle={`${code} · ${size}`}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Stop keeping the documents of ${code}`}
          onPress={drop}
        />
      }
    />
  );
}
