import { useState } from 'react';
import { Evidence } from '@/components/evidence/Evidence';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { TabStrip } from '@/components/TabStrip';
import { estimatesLink } from '@/estimates/links';
import { useWorkspace } from '@/sync/useWorkspace';
import { useLargeText } from '@/theme';
import { Breakdown } from './Breakdown';
import { EstimateMenu } from './EstimateMenu';
import { EstimateNotices } from './EstimateNotices';
import { Lines } from './lines/Lines';
import { Markups } from './Markups';
import { SaveStateBadge } from './SaveStateBadge';
import { ShareEstimate } from './ShareEstimate';
import { TotalBar } from './TotalBar';
import { Versions } from './versions/Versions';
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
  const [part, setPart] = useState<'lines' | 'markups' | 'breakdown' | 'versions'>('lines');
  const body = { footer: <TotalBar {...editor} />, onRefresh: () => refresh(projectId) };

  return (
    <Screen
      compact={!useLargeText()}
      title={content.name}
      back={{ label: 'Estimates', href: estimatesLink(projectId) }}
      summary={<SaveStateBadge saveState={saveState} />}
      banner={<OfflineBanner projectId={projectId} />}
      actions={
        <>
          {saved && (
            <Evidence
              projectId={projectId}
              type="estimate"
              id={saved.id}
              buttonFor="this estimate"
            />
          )}
          <ShareEstimate project={editor.project} version={saved} saveState={saveState} />
          <EstimateMenu {...editor} />
        </>
      }
      pinned={
        <TabStrip
          label="Parts of the estimate"
          options={[
            { value: 'lines', label: `Lines (${content.lines.length})` },
            { value: 'markups', label: `Mark-ups (${content.markups.length})` },
            { value: 'breakdown', label: 'Breakdown' },
            { value: 'versions', label: 'Versions' },
          ]}
          value={part}
          onChange={setPart}
        />
      }
    >
      {part === 'lines' && <Lines editor={editor} {...body} />}
      {part === 'markups' && (
        <ScrollBody {...body}>
          <EstimateNotices {...editor} />
          <Markups {...editor} />
        </ScrollBody>
      )}
      {part === 'breakdown' && <Breakdown editor={editor} {...body} />}
      {part === 'versions' && <Versions editor={editor} {...body} />}
    </Screen>
  );
}
