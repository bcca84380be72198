import { isFoundBy } from '@quoin/contract/calcFilters';
import type { Calculation } from '@quoin/contract/calculations';
import { describeWarnings, warningsOf } from '@quoin/contract/packRules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACE, useLargeText } from '@/theme';

interface ChoicesProps {
  /** In the pack's order. */
  chosen: Calculation[];
  others: Calculation[];
  onChange: (chosen: Calculation[]) => void;
  header: ReactNode;
  /** Stands under the chosen ones. */
  summary: ReactNode;
  footer: ReactNode;
}

interface Item {
  key: string;
  isRow?: boolean;
  draw: () => ReactElement;
}

/** A shorter list is quicker to scan than to search. */
const LEAST_TO_SEARCH = 12;

const stateOf = (one: Calculation) =>
  `Revision ${one.currentRevision} · ${describeWarnings(warningsOf(one)) || 'Checked'}`;

/** A list that puts calculations into a pack, in order, and takes them out. */
export function Choices({ chosen, others, onChange, summary, ...body }: ChoicesProps) {
  const [search, setSearch] = useState('');
  const Buttons = useLargeText() ? Column : Row;
  const found = others.filter(isFoundBy(search));

  function moveUp(index: number) {
    const moved = [...chosen];
    moved.splice(index - 1, 0, ...moved.splice(index, 1));
    onChange(moved);
  }

  const chosenLabel = () => (
    <SectionLabel
      trailing={<Button variant="quiet" label="Remove all" onPress={() => onChange([])} />}
    >
      In the pack
    </SectionLabel>
  );
  const chosenRow = (one: Calculation, index: number) => (
    <ListRow
      title={`${index + 1}. ${one.title}`}
      subtitle={stateOf(one)}
      trailing={
        <Buttons gap="none">
          {index > 0 && (
            <IconButton
              variant="quiet"
              icon="arrow-up"
              label={`Move ${one.title} up`}
              onPress={() => moveUp(index)}
            />
          )}
          <IconButton
            variant="quiet"
            icon="close"
            label={`Remove ${one.title}`}
            onPress={() => onChange(chosen.filter((other) => other !== one))}
          />
        </Buttons>
      }
    />
  );
  const between = () => (
    <Column style={{ paddingTop: SPACE.md }}>
      {summary}
      {others.length > 0 && (
        <SectionLabel
          trailing={
            <Button
              variant="quiet"
              label={search ? 'Add these' : 'Add all'}
              onPress={() => onChange([...chosen, ...found])}
            />
          }
        >
          Left out
        </SectionLabel>
      )}
      {(others.length >= LEAST_TO_SEARCH || search !== '') && (
        <SearchField label="Search calculations" value={search} onChangeText={setSearch} />
      )}
    </Column>
  );
  const otherRow = (one: Calculation) => (
    <ListRow
      title={one.title}
      subtitle={stateOf(one)}
      trailing={
        <IconButton
          variant="quiet"
          icon="add"
          label={`Add ${one.title}`}
          onPress={() => onChange([...chosen, one])}
        />
      }
    />
  );

  const items: Item[] = [
    ...(chosen.length > 0 ? [{ key: 'label', draw: chosenLabel }] : []),
    ...chosen.map((one, index) => ({
      key: one.id,
      isRow: true,
      draw: () => chosenRow(one, index),
    })),
    { key: 'between', draw: between },
    ...found.map((one) => ({ key: one.id, isRow: true, draw: () => otherRow(one) })),
  ];
  return (
    <ListBody
      {...body}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ key, isRow }) => (isRow ? 'row' : key)}
      renderItem={({ item }) => item.draw()}
    />
  );
}
