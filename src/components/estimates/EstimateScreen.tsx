import { useState } from 'react';
import { Badge } from '@/components/Badge';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { estimatesLink } from '@/estimates/links';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useWorkspace } from '@/sync/useWorkspace';
import { EstimateMenu } from './EstimateMenu';
import { EstimateNotices } from './EstimateNotices';
import { Lines } from './Lines';
import { Markups } from './Markups';
import { SaveStateBadge } from './SaveStateBadge';
import { ShareEstimate } from './ShareEstimate';
import { TotalBar } from './TotalBar';
import { WithEstimate, type Editor, type EstimateParams } from './WithEstimate';

export function EstimateScreen(params: EstimateParams) {
  return (
    <WithEstimate key={params.estimateId} {...params}>
      {(editor) => <OpenEditor {...editor} />}
    </WithEstimate>
  );
}

function OpenEditor(editor: Editor) {
  const { projectId, content, saved, saveState } = editor.estimate;
  const { refresh } = useWorkspace();
  const now = useNow();
  const [part, setPart] = useState<'lines' | 'markups'>('lines');
  const body = { footer: <TotalBar {...editor} />, onRefresh: () => refresh(projectId) };

  return (
    <Screen
      title={content.name}
      back={{ label: 'Estimates', href: estimatesLink(projectId) }}
      summary={
        <>
          <SaveStateBadge saveState={saveState} />
          {!editor.canEdit && <Badge icon="eye" label="Read-only for viewers" />}
          {saved && saveState === 'synced' && (
            <Text variant="caption">
              {`Version ${saved.serverVersion} · ${saved.updatedByName} · ${formatAgo(saved.updatedAt, now)}`}
            </Text>
          )}
        </>
      }
      banner={<OfflineBanner projectId={projectId} />}
      actions={
        <>
          <ShareEstimate {...editor} />
          <EstimateMenu {...editor} />
        </>
      }
      pinned={
        <TabStrip
          label="Parts of the estimate"
          options={[
            { value: 'lines', label: `Lines (${content.lines.length})` },
            { value: 'markups', label: `Mark-ups (${content.markups.length})` },
          ]}
          value={part}
          onChange={setPart}
        />
      }
    >
      {part === 'lines' ? (
        <Lines editor={editor} {...body} />
      ) : (
        <ScrollBody {...body}>
          <EstimateNotices {...editor} />
          <Markups {...editor} />
        </ScrollBody>
      )}
    </Screen>
  );
}
