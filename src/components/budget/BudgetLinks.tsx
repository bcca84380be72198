import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useState } from 'react';
import { variationsLink } from '@/budget/links';
import { needsDeciding, useVariations } from '@/budget/variations';
import { plural } from '@/lib/plural';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { WeeksSheet } from './WeeksSheet';

export function BudgetLinks({ project }: { project: Project }) {
  const waiting = useVariations(project.id).data?.filter(needsDeciding).length;
  const [showsWeeks, setShowsWeeks] = useState(false);
  return (
    <Row wrap>
      <Chip
        icon={waiting ? 'alert-circle' : 'swap-vertical'}
        label={waiting ? `${plural(waiting, 'variation')} to decide` : 'Variations'}
        onPress={() => router.push(variationsLink(project.id))}
      />
      <Chip icon="analytics" label="By week" onPress={() => setShowsWeeks(true)} />
      {showsWeeks && <WeeksSheet project={project} onClose={() => setShowsWeeks(false)} />}
    </Row>
  );
}
