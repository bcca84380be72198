import type { CalculationType } from '@quoin/contract/calculations';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { calculationLink, calculationsLink, newCalculationLink } from '@/calculations/links';
import { calculationTypesQuery } from '@/calculations/records';
import { useCreateCalculation } from '@/calculations/useCalculations';
import type { IconName } from '@/components/Icon';
import { LinkRow } from '@/components/LinkRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { QueryContent } from '@/components/sync/QueryContent';
import { toast } from '@/components/Toast';
import { useLeave } from '@/components/useLeave';
import { ApiError } from '@/services/http/apiError';
import { useOnline } from '@/services/useServices';
import { useStored } from '@/sync/useStored';
import { InputsForm } from './form/InputsForm';
import type { Entered } from './form/useInputsForm';

const DISCIPLINE_ICONS: Partial<Record<string, IconName>> = {
  Concrete: 'cube-outline',
  Steel: 'grid-outline',
  Ground: 'layers-outline',
  Timber: 'hammer-outline',
  Services: 'git-network-outline',
};

/** The list of types, or the form of the chosen `type`. */
export function NewCalculationScreen({ projectId, type }: { projectId: string; type?: string }) {
  const query = useStored(calculationTypesQuery);
  const online = useOnline();
  const chosen = query.data?.find((one) => one.type === type);
  if (chosen) return <FirstRevision projectId={projectId} chosen={chosen} />;

  return (
    <Screen
      title="Choose a type"
      back={{ label: 'Calculations', href: calculationsLink(projectId) }}
    >
      <ScrollBody>
        {!online && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message="A new calculation needs a connection."
          />
        )}
        <QueryContent query={query} what="the calculation types">
          {(types) =>
            [...new Set(types.map(({ discipline }) => discipline))].map((discipline) => (
              <Fragment key={discipline}>
                <SectionLabel>{discipline}</SectionLabel>
                {types
                  .filter((one) => one.discipline === discipline)
                  .map((one) => (
                    <LinkRow
                      key={one.type}
                      icon={DISCIPLINE_ICONS[discipline] ?? 'calculator-outline'}
                      title={one.name}
                      subtitle={one.summary}
                      onPress={() => router.replace(newCalculationLink(projectId, one.type))}
                    />
                  ))}
              </Fragment>
            ))
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

function FirstRevision({ projectId, chosen }: { projectId: string; chosen: CalculationType }) {
  const create = useCreateCalculation(projectId);
  const leave = useLeave(calculationsLink(projectId));

  async function save(entered: Entered, release: () => void) {
    const created = await create({ ...entered, type: chosen.type }).catch((error: unknown) => {
      if (error instanceof ApiError) return error;
      throw error;
    });
    if (created instanceof ApiError) return created;

    release();
    toast('Revision 1 saved');
    leave(calculationLink(projectId, created.id));
    return undefined;
  }

  return (
    <InputsForm
      purpose="create"
      subtitle={chosen.name}
      back={{ label: 'Calculations', href: calculationsLink(projectId) }}
      trial={{ projectId, type: chosen.type }}
      scope={chosen}
      inputs={chosen.inputs}
      typed={{ note: 'First issue' }}
      onSave={save}
    />
  );
}
