import { MAX_BUILD_UP_PARTS } from '@quoin/contract/estimateLines';
import type { Project } from '@quoin/contract/projects';
import { Button, ButtonRow } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { NO_ITEM, type Part } from '@/estimates/line';
import { useBuiltUpRate } from '@/estimates/usePrices';
import { PartList } from './PartList';
import { PartSheet } from './PartSheet';
import { useListEntry } from './useListEntry';

interface BuildUpProps {
  parts: Part[];
  project: Project;
  lineUnit: string;
  error?: string;
  onChange: (parts: Part[]) => void;
}

const NEW_PART: Part = { ...NO_ITEM, kind: 'material', quantity: '' };

export function BuildUp({ parts, project, lineUnit, error, onChange }: BuildUpProps) {
  const { add, change, sheet } = useListEntry(parts, onChange, NEW_PART);
  const rate = useBuiltUpRate(project.id, parts);
  return (
    <>
      {parts.length > 0 && (
        <PartList
          parts={parts}
          rate={rate}
          unit={lineUnit}
          currency={project.currency}
          onPress={change}
        />
      )}
      {error ? <Notice tone="danger" message={error} /> : null}
      {parts.length < MAX_BUILD_UP_PARTS && (
        <ButtonRow compact>
          <Button variant="secondary" icon="add" label="Add part" onPress={() => add(NEW_PART)} />
        </ButtonRow>
      )}
      {sheet && <PartSheet {...sheet} project={project} lineUnit={lineUnit} />}
    </>
  );
}
