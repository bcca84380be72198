import type { ReissueChange } from '@quoin/contract/packs';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';

export function ReissueChanges({ since, changes }: { since: number; changes: ReissueChange[] }) {
  return (
    <>
      <SectionLabel>{`Changes since issue ${since}`}</SectionLabel>
      {changes.length === 0 ? (
        <Text tone="neutral">It holds the same revisions.</Text>
      ) : (
        <Card rows>
          {changes.map(({ calculationId, title, summary }) => (
            <ListRow key={calculationId} title={title} subtitle={summary} />
          ))}
        </Card>
      )}
    </>
  );
}
