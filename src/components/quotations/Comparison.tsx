import type { LineFilter } from '@quoin/contract/lineComparison';
import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import type { Tender } from '@/procurement/award';
import { Screen } from '../Screen';
import { TabStrip } from '../TabStrip';
import type { Parent } from '../TopBar';
import { EVERY_LINE } from './LineFilters';
import { RateTable } from './RateTable';
import { ShareAward } from './ShareAward';
import { Summary } from './Summary';
import { useBidDecisions } from './useBidDecisions';

const VIEWS = [
  { value: 'ranking', label: 'Ranking' },
  { value: 'table', label: 'Side by side' },
];

interface ComparisonProps {
  project: Project;
  tender: Tender;
  back: Parent;
  onRefresh: () => Promise<unknown>;
}

export function Comparison({ project, tender, back, onRefresh }: ComparisonProps) {
  const [view, setView] = useState('ranking');
  const [filter, setFilter] = useState(EVERY_LINE);
  const { comparing, sheet } = useBidDecisions(project, tender);

  function showLines(wanted: Partial<LineFilter>) {
    setFilter({ ...EVERY_LINE, ...wanted });
    setView('table');
  }

  return (
    <Screen
      compact
      title={tender.name}
      back={back}
      actions={
        tender.award && (
          <ShareAward id={tender.award.id} title={`${project.code} Award of ${tender.name}`} />
        )
      }
      pinned={
        <TabStrip label="Views of the package" options={VIEWS} value={view} onChange={setView} />
      }
    >
      {view === 'table' ? (
        <RateTable comparing={comparing} filter={filter} onFilter={setFilter} />
      ) : (
        <Summary comparing={comparing} onShowLines={showLines} onRefresh={onRefresh} />
      )}
      {sheet}
    </Screen>
  );
}
