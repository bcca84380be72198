import { useEffect, useState } from 'react';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { contentOf, sameContent, type Content } from '@/estimates/content';
import { estimateLink } from '@/estimates/links';
import { formatMoney } from '@/lib/numbers';
import { useSaving } from '../useSaving';
import type { EstimateParams } from '../WithEstimate';
import { WithVersion, type VersionEditor } from '../WithVersion';
import { KindsQuestion } from './KindsQuestion';
import { Quote } from './Quote';

/** Stays on one version, until the user saves another here or asks for the newest. */
export function QuoteScreen(params: EstimateParams & { number: number }) {
  const [number, setNumber] = useState(params.number);
  return (
    <WithVersion {...params} number={number}>
      {(editor) => <QuotedVersion {...editor} onMoveTo={setNumber} />}
    </WithVersion>
  );
}

function QuotedVersion({
  onMoveTo,
  ...editor
}: VersionEditor & { onMoveTo: (number: number) => void }) {
  const { estimate, version, currency, canEdit } = editor;
  const { projectId, estimateId, saved, saveState } = estimate;
  const { save } = useSaving(estimate);
  const [awaited, setAwaited] = useState<Content>();
  const later = saved && saved.serverVersion > version.serverVersion ? saved : undefined;
  const isOwnSave =
    later !== undefined && awaited !== undefined && sameContent(contentOf(later), awaited);

  useEffect(() => {
    if (isOwnSave) onMoveTo(later.serverVersion);
  }, [isOwnSave, later, onMoveTo]);

  function saveChanges(changes: Partial<Content>) {
    setAwaited({ ...estimate.content, ...changes });
    estimate.change(() => changes);
    void save();
  }

  const isBehind = awaited !== undefined && saveState !== 'synced';
  const notice = (
    <>
      {later && !isOwnSave && (
        <Notice
          tone="warning"
          title={`Version ${later.serverVersion} is newer`}
          message={`${later.updatedByName} saved it at ${formatMoney(later.total, currency)}.`}
          action={{
            label: `Quote version ${later.serverVersion} instead`,
            onPress: () => onMoveTo(later.serverVersion),
          }}
        />
      )}
      {isBehind && (
        <Notice
          tone="warning"
          icon="time"
          title="Your changes have not synced yet"
          message="The quote follows once the server has them."
        />
      )}
    </>
  );
  const shared = {
    ...editor,
    notice,
    onSave: canEdit && !later && saveState === 'synced' ? saveChanges : undefined,
  };

  return (
    <Screen
      title="Client’s quote"
      subtitle={`${version.name} · version ${version.serverVersion}`}
      back={{ label: 'Estimate', href: estimateLink(projectId, estimateId) }}
    >
      {version.markups.every(({ kind }) => kind) ? (
        <Quote {...shared} isBehind={isBehind} />
      ) : (
        <KindsQuestion key={version.serverVersion} {...shared} />
      )}
    </Screen>
  );
}
