import { PART_KINDS } from '@quoin/contract/estimateLines';
import { COST_KIND_NAMES } from '@quoin/contract/estimates';
import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { NumberField } from '@/components/NumberField';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import { NO_ITEM, type Part } from '@/estimates/line';
import { readPartForm, toPartForm } from '@/estimates/lineForm';
import { formatForTyping, PHONE_LOCALE } from '@/lib/numbers';
import { FieldPair } from '@/components/FieldPair';
import { useSheetForm } from '@/components/sheets/useSheetForm';
import { optionsOf } from '../wording';
import { BookItem } from './BookItem';
import { FindPartSheet, type FoundPart } from './FindPartSheet';
import type { EntrySheetProps } from './useListEntry';

interface PartSheetProps extends EntrySheetProps<Part> {
  project: Project;
  lineUnit: string;
}

const KINDS = optionsOf<Part['kind']>(COST_KIND_NAMES, PART_KINDS);

export function PartSheet({ entry, project, lineUnit, onDone, onRemove, onClose }: PartSheetProps) {
  const { currency } = project;
  const form = useSheetForm(toPartForm(entry, PHONE_LOCALE), readPartForm, onDone);
  const { costItemId, kind, unit, rate } = form.values;
  const [isFinding, setFinding] = useState(false);
  const take = (item: FoundPart) =>
    form.set({ ...item, ownRate: formatForTyping(item.ownRate ?? '') });

  return (
    <>
      <Sheet
        title="Part of the rate"
        subtitle={lineUnit && `What one ${lineUnit} takes`}
        dirty={form.dirty}
        onClose={onClose}
      >
        <Segments
          label="Kind of part"
          options={KINDS}
          value={kind}
          onChange={(chosen) => form.set({ kind: chosen })}
        />
        {costItemId ? (
          <Row>
            <Column fill>
              <BookItem item={form.values} currency={currency} />
            </Column>
            <IconButton icon="close" label="Choose another item" onPress={() => take(NO_ITEM)} />
          </Row>
        ) : (
          <>
            <ButtonRow compact>
              <Button
                variant="secondary"
                icon="search"
                label="Find an item"
                onPress={() => setFinding(true)}
              />
            </ButtonRow>
            <TextField label="Or describe it" {...form.field('description', 'quantity')} />
          </>
        )}
        <FieldPair>
          <NumberField
            label="Quantity"
            unit={costItemId ? unit : undefined}
            selectTextOnFocus
            {...form.field('quantity', costItemId ? undefined : 'unit')}
          />
          {!costItemId && (
            <TextField
              label="Unit"
              autoCapitalize="none"
              autoCorrect={false}
              {...form.field('unit', 'ownRate')}
            />
          )}
        </FieldPair>
        <NumberField
          label={rate === null ? 'Rate' : 'Own rate (optional)'}
          unit={unit ? `${currency}/${unit}` : currency}
          selectTextOnFocus
          {...form.field('ownRate')}
        />
        <ButtonRow>
          {onRemove && <Button variant="danger" label="Remove part" onPress={onRemove} />}
          <Button label="Done" onPress={form.submit} />
        </ButtonRow>
      </Sheet>
      {isFinding && (
        <FindPartSheet project={project} onFound={take} onClose={() => setFinding(false)} />
      )}
    </>
  );
}
