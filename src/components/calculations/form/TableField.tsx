import { newRow, rowFields, rowTitle, type TableInput } from '@quoin/contract/calcTables';
import type { CalcInput, RowPreset, TableRow } from '@quoin/contract/calculations';
import { useState, type ReactNode } from 'react';
import { typedCells, typedRowIds } from '@quoin/contract/calcForm';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/FieldFrame';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { PHONE_LOCALE } from '@/lib/numbers';
import { SIZE, SPACE } from '@/theme';
import { cellTexts, engineText, sourcesText } from '../wording';
import type { Editing } from './useInputsForm';

interface TableFieldProps {
  input: TableInput;
  editing: Editing;
  /** Shown under the open row, where its effect can be seen as it is typed. */
  drawing: ReactNode;
  renderField: (cell: CalcInput) => ReactNode;
}

/** A table as a stack of cards. One opens at a time, and the others show their figures or their fault. */
export function TableField({ input, editing, drawing, renderField }: TableFieldProps) {
  const { key, label, help, table, rows } = input;
  const { errors, state } = editing;
  const [openId, setOpenId] = useState<string>();
  const [removed, setRemoved] = useState<{ id: string; title: string; place: number }>();
  const [isChoosing, setChoosing] = useState(false);
  const ids = rows.map(({ id }) => id);

  function add(cells?: RowPreset['cells']) {
    const row = newRow(table, cells);
    editing.type({ ...typedCells(key, row, PHONE_LOCALE), ...typedRowIds(key, [...ids, row.id]) });
    setOpenId(row.id);
    setRemoved(undefined);
  }

  function remove(row: TableRow) {
    const others = ids.filter((id) => id !== row.id);
    editing.type(typedRowIds(key, others));
    setRemoved({ id: row.id, title: rowTitle(input, row), place: ids.indexOf(row.id) });
  }

  function putBack({ id, place }: NonNullable<typeof removed>) {
    editing.type(typedRowIds(key, [...ids.slice(0, place), id, ...ids.slice(place)]));
    setRemoved(undefined);
  }

  function renderRow(row: TableRow) {
    const title = rowTitle(input, row);
    const cells = rowFields(input, row);
    const hasFault = cells.some((cell) => errors[cell.key]);
    const isOpen = row.id === openId;
    const links = state.links.filter((link) => cells.some((cell) => cell.key === link.input));
    return (
      <Column key={row.id} gap="sm">
        <Card label={title} tone={hasFault ? 'danger' : undefined} style={{ padding: SPACE.md }}>
          <Tappable aria-expanded={isOpen} onPress={() => setOpenId(isOpen ? undefined : row.id)}>
            <Row style={{ minHeight: SIZE.target }}>
              <Column fill gap="none">
                <Text variant="strong">{title}</Text>
                {!isOpen && (
                  <Text variant="caption" tone={hasFault ? 'danger' : undefined}>
                    {cells.map((cell) => errors[cell.key]).find(Boolean) ??
                      cellTexts(cells).join(' · ')}
                  </Text>
                )}
                {!isOpen && links.length > 0 && (
                  <Text variant="caption" tone="accent">
                    {sourcesText(links)}
                  </Text>
                )}
              </Column>
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
            </Row>
          </Tappable>
          {isOpen && (
            <Column gap="lg">
              {cells.map(renderField)}
              <ButtonRow compact>
                <Button variant="danger" label="Remove" onPress={() => remove(row)} />
                <Button variant="secondary" label="Done" onPress={() => setOpenId(undefined)} />
              </ButtonRow>
            </Column>
          )}
        </Card>
        {isOpen && drawing}
      </Column>
    );
  }

  const addLabel = `Add ${table.rowName.toLowerCase()}`;
  return (
    <FieldFrame label={label} help={help} error={errors[key]}>
      <Column gap="sm">
        {rows.map(renderRow)}
        {removed && (
          <Notice
            message={`Removed ${removed.title}.`}
            action={{ label: 'Undo', onPress: () => putBack(removed) }}
          />
        )}
        <Button
          variant="secondary"
          icon="add"
          label={addLabel}
          disabledReason={
            rows.length < table.maxRows ? undefined : `It takes ${table.maxRows} at most.`
          }
          onPress={() => (table.presets ? setChoosing(true) : add())}
        />
      </Column>
      {isChoosing && (
        <OptionSheet
          title={addLabel}
          options={presetOptions(input)}
          onChange={(chosen) => add(table.presets?.find((one) => one.label === chosen)?.cells)}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}

function presetOptions({ table: { columns, presets = [] } }: TableInput) {
  const usual = presets.map(({ label, cells, source }) => {
    const figures = cellTexts(columns.map((one) => ({ ...one, value: cells[one.key] ?? '' })));
    return { value: label, label, detail: `${figures.join(' · ')}\n${engineText(source)}` };
  });
  return [{ value: '', label: 'My own values' }, ...usual];
}
