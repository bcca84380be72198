import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import type { Tender } from '@/procurement/award';
import { SPACE } from '@/theme';
import { RoleNotice } from '../decisions/RoleNotice';
import { Column } from '../Layout';
import { ListBody } from '../ListBody';
import { Screen } from '../Screen';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TabStrip } from '../TabStrip';
import { Text } from '../Text';
import type { Parent } from '../TopBar';
import { BidCard } from './BidCard';
import { RateTable } from './RateTable';
import { StuckAward } from './StuckAward';
import { useBidDecisions } from './useBidDecisions';

const VIEWS = [
  { value: 'table', label: 'Side by side' },
  { value: 'ranking', label: 'Ranking' },
];

interface ComparisonProps {
  project: Project;
  tender: Tender;
  back: Parent;
  onRefresh: () => Promise<unknown>;
}

export function Comparison({ project, tender, back, onRefresh }: ComparisonProps) {
  const [view, setView] = useState('table');
  const { reasonSheet, ...decide } = useBidDecisions(project, tender);
  const comparing = { project, tender, ...decide };
  const notices = (
    <>
      <OfflineBanner projectId={project.id} />
      <StuckAward {...comparing} />
      {tender.status === 'open' && <RoleNotice role={project.myRole} />}
    </>
  );
  return (
    <Screen
      compact
      title={tender.name}
      back={back}
      pinned={
        <TabStrip label="Views of the package" options={VIEWS} value={view} onChange={setView} />
      }
    >
      {view === 'table' ? (
        <RateTable comparing={comparing} notices={notices} onRefresh={onRefresh} />
      ) : (
        <ListBody
          spaced
          data={tender.quotations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BidCard bid={item} {...comparing} />}
          header={
            <Column style={{ marginTop: SPACE.sm }}>
              {notices}
              <Text variant="caption">
                Ranked by levelled total: a line that a supplier left out counts at the highest
                rival rate.
              </Text>
            </Column>
          }
          onRefresh={onRefresh}
        />
      )}
      {reasonSheet}
    </Screen>
  );
}
