import type { Estimate } from '@quoin/contract/estimates';
import { router } from 'expo-router';
import type { BodyProps } from '@/components/BodyFrame';
import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScrollBody } from '@/components/ScrollBody';
import { versionLink } from '@/estimates/links';
import { useVersions } from '@/estimates/useVersions';
import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { StatusBadge } from '../StatusBadge';
import type { Editor } from '../WithEstimate';
import { savedText } from '../wording';

interface VersionsProps extends BodyProps {
  editor: Editor;
}

export function Versions({ editor, ...body }: VersionsProps) {
  const { saved } = editor.estimate;
  if (saved) return <SavedVersions editor={editor} newest={saved} {...body} />;
  return (
    <ScrollBody {...body}>
      <EmptyState
        icon="time-outline"
        title="No versions yet"
        message="Each save is kept, to compare or to bring back."
      />
    </ScrollBody>
  );
}

function SavedVersions({ editor, newest, ...body }: VersionsProps & { newest: Estimate }) {
  const { marks } = editor.estimate;
  const { versions, isWhole, error, refetch } = useVersions(newest);
  return (
    <ListBody
      {...body}
      data={versions}
      keyExtractor={({ serverVersion }) => String(serverVersion)}
      header={
        !isWhole &&
        error && (
          <Notice
            tone="warning"
            title="Earlier versions may be missing here"
            message={error.message}
            action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
          />
        )
      }
      renderItem={({ item }) => (
        <ListRow
          title={`Version ${item.serverVersion}`}
          subtitle={savedText(item)}
          figure={formatMoney(item.total, editor.currency)}
          figureNote={plural(item.lineCount, 'line')}
          onPress={() => router.navigate(versionLink(item.projectId, item.id, item.serverVersion))}
        >
          {item.serverVersion === marks.sentVersion && (
            <StatusBadge {...marks} version={item.serverVersion} />
          )}
        </ListRow>
      )}
    />
  );
}
