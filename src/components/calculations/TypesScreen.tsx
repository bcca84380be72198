import { nationalChoicesSchema, type NationalChoices } from '@quoin/contract/calculations';
import { matchesSearch } from '@quoin/contract/matchesSearch';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { calculationsLink, newCalculationLink } from '@/calculations/links';
import { NATIONAL_LABELS, nationalChoicesWrite } from '@/calculations/nationalChoicesWrite';
import { useNationalChoices } from '@/calculations/useCalculations';
import { useTypes } from '@/calculations/useEngine';
import { EmptyState } from '@/components/EmptyState';
import { LinkRow } from '@/components/LinkRow';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { announceSave } from '@/components/sync/announceSave';
import { useSubmit } from '@/sync/useQueue';
import { TypeSketch } from './figure/TypeSketch';

export function TypesScreen({ projectId }: { projectId: string }) {
  const [search, setSearch] = useState('');
  const types = useTypes()?.filter(({ discipline, name, summary }) =>
    matchesSearch(`${discipline} ${name} ${summary}`, search),
  );
  const disciplines = [...new Set(types?.map(({ discipline }) => discipline))];
  return (
    <Screen
      compact
      title="Choose a type"
      back={{ label: 'Calculations', href: calculationsLink(projectId) }}
      pinned={<SearchField label="Search the types" value={search} onChangeText={setSearch} />}
    >
      <ScrollBody>
        {search === '' && <NationalChoicesField projectId={projectId} />}
        {types?.length === 0 && (
          <EmptyState
            icon="search-outline"
            title="No type matches"
            message="Try a member or a material, such as beam or timber."
          />
        )}
        {!types && <LoadingState label="Loading the calculation types" />}
        {disciplines.map((discipline) => (
          <Fragment key={discipline}>
            <SectionLabel>{discipline}</SectionLabel>
            {types
              ?.filter((one) => one.discipline === discipline)
              .map((one) => (
                <LinkRow
                  key={one.type}
                  picture={<TypeSketch type={one.type} />}
                  title={one.name}
                  subtitle={one.summary}
                  onPress={() => router.replace(newCalculationLink(projectId, one.type))}
                />
              ))}
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

function NationalChoicesField({ projectId }: { projectId: string }) {
  const chosen = useNationalChoices(projectId) ?? undefined;
  const submit = useSubmit(nationalChoicesWrite);

  async function choose(nationalChoices: NationalChoices) {
    const payload = { projectId, nationalChoices };
    announceSave(
      await submit({ projectId, baseVersion: 0, payload }),
      () => 'Set for this project',
    );
  }

  return (
    <ChoiceField
      label="National choices"
      help="Set once. New calculations in this project start from them."
      options={nationalChoicesSchema.options.map((value) => ({
        value,
        label: NATIONAL_LABELS[value],
      }))}
      value={chosen}
      onChange={choose}
    />
  );
}
