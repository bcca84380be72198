import { getEstimateExport } from '@quoin/contract/endpoints/estimates';
import type { EstimateSummary, ExportFormat } from '@quoin/contract/estimates';
import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetItem } from '@/components/sheets/SheetItem';
import { useShareWithRetry } from '@/components/sync/useShareWithRetry';
import { quoteLink } from '@/estimates/links';
import type { SaveState } from '@/estimates/unsynced';
import { formatMoney } from '@/lib/numbers';
import { useOnline } from '@/services/useServices';

interface ShareEstimateProps {
  project: Project;
  /** The version that is on screen. */
  version: EstimateSummary | undefined;
  saveState?: SaveState;
}

const INTERNAL = [
  {
    type: 'pdf',
    icon: 'lock-closed-outline',
    label: 'Internal PDF',
    detail: 'Shows net rates and mark-ups',
  },
  {
    type: 'xlsx',
    icon: 'grid-outline',
    label: 'Internal spreadsheet',
    detail: 'The same, with live formulas',
  },
] as const;

export const NEEDS_CONNECTION = 'Sharing needs a connection.';

export function ShareEstimate({ project, version, saveState = 'synced' }: ShareEstimateProps) {
  const online = useOnline();
  const sharing = useShareWithRetry('Could not share the estimate');
  // A colleague's save that arrives behind the sheet must not change what it shares.
  const [opened, setOpened] = useState<{ seen?: EstimateSummary }>();
  const synced = saveState === 'synced' ? version : undefined;
  const shared = opened?.seen ?? synced;
  const close = () => setOpened(undefined);
  const notSaved =
    saveState === 'pending' ? 'Can be shared once it has synced.' : 'Save the estimate first.';

  function openQuote({ id, serverVersion }: EstimateSummary) {
    close();
    router.navigate(quoteLink(project.id, id, serverVersion));
  }

  function share({ id, name, serverVersion }: EstimateSummary, type: ExportFormat) {
    close();
    sharing.share({
      endpoint: getEstimateExport[type],
      call: { params: { id }, query: { version: serverVersion } },
      type,
      title: `Internal ${project.code} v${serverVersion} ${name}`,
    });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share"
        busy={sharing.isSharing}
        onPress={() => setOpened({ seen: synced })}
      />
      {opened && (
        <Sheet
          title="Share estimate"
          subtitle={
            shared &&
            `Version ${shared.serverVersion} · ${formatMoney(shared.total, project.currency)}`
          }
          onClose={close}
        >
          <SheetItem
            icon="document-text-outline"
            label="Client’s quote"
            detail="At selling rates, on your letterhead"
            disabledReason={shared ? undefined : notSaved}
            onPress={() => shared && openQuote(shared)}
          />
          {INTERNAL.map(({ type, ...words }) => (
            <SheetItem
              key={type}
              {...words}
              disabledReason={shared ? (online ? undefined : NEEDS_CONNECTION) : notSaved}
              onPress={() => shared && share(shared, type)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
