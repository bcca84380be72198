import { startingValues } from '@quoin/contract/calcInputs';
import type { CalcState } from '@quoin/contract/calcParts';
import type { CalculationType } from '@quoin/contract/calculations';
import { useState } from 'react';
import { newDraftName } from '@/calculations/drafts';
import { startAfter } from '@/calculations/edits';
import { calculationsLink } from '@/calculations/links';
import { useNationalChoices } from '@/calculations/useCalculations';
import { useSubject, useTypes } from '@/calculations/useEngine';
import { MissingProject } from '@/components/projects/MissingProject';
import { useDevice } from '@/services/useServices';
import { Editor } from './form/Editor';
import { TypesScreen } from './TypesScreen';
import { WithCalculation } from './WithCalculation';

export type NewCalculationParams = { projectId: string; type: string; copyOf?: string };

export function NewCalculationScreen(params: NewCalculationParams) {
  const { projectId, type, copyOf } = params;
  const choices = useNationalChoices(projectId);
  const chosen = useTypes()?.find((one) => one.type === type);
  if (!chosen) return <TypesScreen projectId={projectId} />;
  if (choices === undefined) return <MissingProject />;

  if (!copyOf) {
    const values = choices ? startingValues(chosen.inputs, choices) : {};
    return <FirstRevision {...params} chosen={chosen} title="" shown={{ values, links: [] }} />;
  }
  return (
    <WithCalculation projectId={projectId} calculationId={copyOf}>
      {({ calculation, revision }) => (
        <FirstRevision
          {...params}
          chosen={chosen}
          title={`Copy of ${calculation.title}`}
          shown={startAfter(revision, calculation.edits).shown}
        />
      )}
    </WithCalculation>
  );
}

interface FirstRevisionProps extends NewCalculationParams {
  chosen: CalculationType;
  title: string;
  shown: CalcState;
}

function FirstRevision({ projectId, type, copyOf, chosen, title, shown }: FirstRevisionProps) {
  const { ids } = useDevice();
  const [calculationId] = useState(() => ids.uuid());
  const subject = useSubject({ projectId, type });
  const back = { label: 'Calculations', href: calculationsLink(projectId) };
  return (
    <Editor
      frame={{ purpose: 'create', subtitle: chosen.name, back, scope: chosen }}
      subject={{ ...subject, inputs: chosen.inputs }}
      draftName={newDraftName(projectId, type, copyOf)}
      calculationId={calculationId}
      title={title}
      note="First issue"
      creates={{ type, typeName: chosen.name }}
      start={{ baseVersion: 0, shown }}
    />
  );
}
