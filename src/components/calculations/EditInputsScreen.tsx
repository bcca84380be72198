import { hasRole } from '@quoin/contract/projects';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { editDraftName } from '@/calculations/drafts';
import { startAfter } from '@/calculations/edits';
import { calculationLink } from '@/calculations/links';
import { useSubject } from '@/calculations/useEngine';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Editor } from './form/Editor';
import { WithCalculation, type CalculationParams, type OpenCalculation } from './WithCalculation';

/** `item` is a failed edit to reopen. */
export function EditInputsScreen({ item, ...params }: CalculationParams & { item?: string }) {
  return (
    <WithCalculation {...params}>
      {(open) =>
        item || hasRole(open.role, 'editor') ? (
          <NextRevision {...open} itemId={item} />
        ) : (
          <Redirect href={calculationLink(params.projectId, params.calculationId)} />
        )
      }
    </WithCalculation>
  );
}

function NextRevision({ calculation, revision, itemId }: OpenCalculation & { itemId?: string }) {
  const { id, projectId, title, type, typeName, edits } = calculation;
  const { inputs, ...subject } = useSubject(calculation, revision);
  const [failed] = useState(edits.find((one) => one.id === itemId && one.state === 'failed'));
  const back = { label: 'Calculation', href: calculationLink(projectId, id) };

  if (!inputs) {
    return (
      <Screen title="Edit inputs" subtitle={title} back={back}>
        <ScrollBody>
          <LoadingState />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Editor
      frame={{ purpose: 'revise', subtitle: title, back, saved: revision }}
      subject={{ ...subject, inputs }}
      draftName={editDraftName(projectId, id)}
      calculationId={id}
      title={title}
      note=""
      creates={failed?.payload.creates ?? (revision ? undefined : { type, typeName })}
      start={startAfter(revision, edits)}
      failed={failed}
    />
  );
}
