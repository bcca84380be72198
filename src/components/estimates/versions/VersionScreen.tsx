import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { confirm } from '@/components/dialogs/dialogs';
import { ListBody } from '@/components/ListBody';
import { Screen } from '@/components/Screen';
import { TabStrip } from '@/components/TabStrip';
import { contentOf } from '@/estimates/content';
import { listRows } from '@/estimates/lineRows';
import { estimateLink } from '@/estimates/links';
import { pricedAsSaved } from '@/estimates/pricedLines';
import { isUnsaved } from '@/estimates/unsynced';
import { joined } from '@/lib/joined';
import { formatMoney } from '@/lib/numbers';
import { GrandTotal } from '../GrandTotal';
import { MarkupList } from '../MarkupList';
import { PricedRow } from '../PricedRow';
import { ShareEstimate } from '../ShareEstimate';
import { StatusBadge } from '../StatusBadge';
import { useSaving } from '../useSaving';
import type { EstimateParams } from '../WithEstimate';
import { WithVersion, type VersionEditor } from '../WithVersion';
import { optionsOf, savedText } from '../wording';
import { Comparison } from './Comparison';

const PARTS = optionsOf({ changes: 'Changes', lines: 'Lines' });

export function VersionScreen(params: EstimateParams & { number: number }) {
  return (
    <WithVersion {...params}>{(editor) => <Version key={params.number} {...editor} />}</WithVersion>
  );
}

function Version(editor: VersionEditor) {
  const { project, estimate, version, currency, canEdit } = editor;
  const { projectId, estimateId, saved, marks, saveState } = estimate;
  const { save } = useSaving(estimate);
  const number = version.serverVersion;
  const [part, setPart] = useState<'changes' | 'lines'>(number > 1 ? 'changes' : 'lines');
  const content = contentOf(version);
  const link = estimateLink(projectId, estimateId);
  const prices = { totals: version, pricedOf: pricedAsSaved(version) };

  async function restore() {
    const message = joined(
      [
        `Its lines, rates and mark-ups are saved as a new version, at ${formatMoney(version.total, currency)}.`,
        isUnsaved(saveState) ? 'Your unsaved changes are lost.' : 'Every other version is kept.',
      ],
      ' ',
    );
    if (
      !(await confirm({
        title: `Restore version ${number}?`,
        message,
        confirmLabel: 'Restore',
        danger: isUnsaved(saveState),
      }))
    )
      return;
    const { sections, lines, markups } = content;
    estimate.change(() => ({ sections, lines, markups }));
    void save();
    router.dismissTo(link);
  }

  const footer = (
    <>
      <GrandTotal total={version.total} currency={currency} />
      {canEdit && saved && number < saved.serverVersion && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label="Restore this version"
          onPress={restore}
        />
      )}
    </>
  );

  return (
    <Screen
      title={`Version ${number}`}
      subtitle={savedText(version)}
      summary={number === marks.sentVersion && <StatusBadge {...marks} version={number} />}
      back={{ label: 'Estimate', href: link }}
      actions={<ShareEstimate project={project} version={version} />}
      pinned={
        <TabStrip label="Parts of the version" options={PARTS} value={part} onChange={setPart} />
      }
    >
      {part === 'changes' ? (
        <Comparison editor={editor} footer={footer} />
      ) : (
        <ListBody
          footer={footer}
          header={<MarkupList content={content} totals={version} currency={currency} />}
          data={listRows(content)}
          keyExtractor={({ id }) => id}
          getItemType={({ type }) => type}
          renderItem={({ item }) => <PricedRow row={item} prices={prices} currency={currency} />}
        />
      )}
    </Screen>
  );
}
