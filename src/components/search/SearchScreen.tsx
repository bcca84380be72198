import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { formatDecimal } from '@/lib/numbers';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { findRecords, type FoundKind } from '@/search/findRecords';
import { useFindable } from '@/search/useFindable';
import type { Findable } from '@/sync/findable';
import { useWorkspace } from '@/sync/useWorkspace';
import { useLargeText } from '@/theme';
import { TypeSketch } from '../calculations/figure/TypeSketch';
import { Chip } from '../Chip';
import { EmptyState, NoMatch } from '../EmptyState';
import { ListBody } from '../ListBody';
import { ListRow } from '../ListRow';
import { MissingProject } from '../projects/MissingProject';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { SectionLabel } from '../SectionLabel';
import { OfflineBanner } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';

/** Of each kind, so that a long bill does not bury the rest. */
const FIRST_FEW = 5;

export function SearchScreen({ projectId }: { projectId: string }) {
  const project = useProject(projectId);
  const query = useFindable(projectId);
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  if (!project) return <MissingProject />;
  return (
    <Screen
      compact
      title="Search"
      back={{ label: 'Project', href: projectLink(projectId) }}
      pinned={
        <SearchField autoFocus label="Search this project" value={typed} onChangeText={setTyped} />
      }
    >
      <QueryContent query={query} what="this project">
        {(kinds) => <Results key={search} projectId={projectId} kinds={kinds} search={search} />}
      </QueryContent>
    </Screen>
  );
}

interface ResultsProps {
  projectId: string;
  kinds: FoundKind[];
  search: string;
}

function Results({ projectId, kinds, search }: ResultsProps) {
  const [inFull, setInFull] = useState<string>();
  const rows = findRecords(kinds, search).flatMap((kind) => [
    kind,
    ...(kind.heading === inFull ? kind.records : kind.records.slice(0, FIRST_FEW)),
  ]);

  function renderHeading({ heading, records }: FoundKind) {
    const all = records.length > FIRST_FEW && (
      <Chip
        label={`All ${formatDecimal(records.length)}`}
        selected={heading === inFull}
        onPress={() => setInFull(heading === inFull ? undefined : heading)}
      />
    );
    return <SectionLabel trailing={all}>{heading}</SectionLabel>;
  }

  return (
    <ListBody
      data={rows}
      getItemType={(row) => ('heading' in row ? 'heading' : 'record')}
      renderItem={({ item }) => ('heading' in item ? renderHeading(item) : <Result {...item} />)}
      header={<OfflineBanner projectId={projectId} />}
      empty={<Nothing projectId={projectId} search={search} />}
    />
  );
}

function Nothing({ projectId, search }: Omit<ResultsProps, 'kinds'>) {
  const isWhole = useStore(useWorkspace().stored, (all) => Boolean(all[projectId]?.feed.checkedAt));
  if (!search) {
    return (
      <EmptyState
        icon="search-outline"
        title="Find a record of this project"
        message="Type a name, a code or a supplier. It needs no signal."
      />
    );
  }
  return (
    <NoMatch
      title="Nothing on this phone matches"
      message={isWhole ? undefined : 'Not all of this project has reached the phone yet.'}
    />
  );
}

function Result({ title, code, detail, type, link, onOpen }: Findable) {
  const largeText = useLargeText();
  return (
    <ListRow
      title={title}
      code={code}
      subtitle={detail}
      leading={type !== undefined && !largeText && <TypeSketch type={type} />}
      link={link}
      onPress={onOpen}
    />
  );
}
