import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { variationsLink } from '@/budget/links';
import { needsDeciding, useVariations } from '@/budget/variations';
import { plural } from '@/lib/plural';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { usePane } from '../pane';
import { SearchField } from '../SearchField';
import { WeeksSheet } from './WeeksSheet';

interface BudgetToolsProps {
  project: Project;
  /** Undefined while the search is closed. */
  search: string | undefined;
  onSearch: (search?: string) => void;
  canSearch: boolean;
}

/** One row, which a search takes over, so that the cost codes start high on the screen. */
export function BudgetTools({ project, search, onSearch, canSearch }: BudgetToolsProps) {
  const waiting = useVariations(project.id).data?.filter(needsDeciding).length;
  const { open } = usePane();
  const [showsWeeks, setShowsWeeks] = useState(false);
  if (search !== undefined) {
    return (
      <Row>
        <Column fill>
          <SearchField autoFocus label="Search cost codes" value={search} onChangeText={onSearch} />
        </Column>
        <Button variant="quiet" label="Done" onPress={() => onSearch()} />
      </Row>
    );
  }
  return (
    <Row spread wrap>
      <Chip
        icon={waiting ? undefined : 'swap-vertical'}
        label={waiting ? `${plural(waiting, 'variation')} to decide` : 'Variations'}
        onPress={() => open(variationsLink(project.id))}
      />
      <Row gap="xs">
        <IconButton icon="analytics" label="By week" onPress={() => setShowsWeeks(true)} />
        {canSearch && (
          <IconButton icon="filter" label="Filter cost codes" onPress={() => onSearch('')} />
        )}
      </Row>
      {showsWeeks && <WeeksSheet project={project} onClose={() => setShowsWeeks(false)} />}
    </Row>
  );
}
