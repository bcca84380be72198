import { inputGroups, inputValues, isShown } from '@quoin/contract/calcInputs';
import type { CalcLink } from '@quoin/contract/calcLinks';
import { fieldsOf, isTable, rowFields, rowTitle } from '@quoin/contract/calcTables';
import type { CalcInput } from '@quoin/contract/calculations';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { NOT_SYNCED } from '@/calculations/edits';
import { calculationLink } from '@/calculations/links';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { SIZE, SPACE } from '@/theme';
import { quantityText, valueText } from './wording';

interface InputListProps {
  projectId: string;
  inputs: CalcInput[];
  links: CalcLink[];
  /** Where `inputs` have been edited, the saved ones, to mark each change. */
  saved?: CalcInput[];
}

export function InputList({ projectId, inputs, links, saved = [] }: InputListProps) {
  const values = inputValues(inputs);
  const before = fieldsOf(saved);

  function renderField(field: CalcInput) {
    const was = before.find(({ key }) => key === field.key);
    const isEdited = was !== undefined && was.value !== field.value;
    return (
      <ListRow
        key={field.key}
        title={field.label}
        figure={valueText({ ...field, unit: '' })}
        unit={field.unit}
        figureTone={isEdited ? 'accent' : undefined}
        figureNote={isEdited ? `Was ${valueText(was)}` : undefined}
      >
        {links
          .filter(({ input }) => input === field.key)
          .map((link) => (
            <Source key={link.calculationId + link.resultKey} projectId={projectId} link={link} />
          ))}
      </ListRow>
    );
  }

  return inputGroups(inputs.filter((input) => isShown(input, values))).map((group) => {
    const tables = group.inputs.filter(isTable).filter(({ rows }) => rows.length > 0);
    const plain = group.inputs.filter((input) => !input.rows?.length);
    return (
      <Fragment key={group.title}>
        <SectionLabel>{group.title}</SectionLabel>
        {plain.length > 0 && <Card rows>{plain.map(renderField)}</Card>}
        {tables.flatMap((table) =>
          table.rows.map((row) => (
            <Card key={`${table.key}.${row.id}`} rows label={rowTitle(table, row)}>
              <Text variant="strong" style={{ paddingTop: SPACE.md }}>
                {rowTitle(table, row)}
              </Text>
              {rowFields(table, row)
                .filter(({ key }) => !key.endsWith('.label'))
                .map(renderField)}
            </Card>
          )),
        )}
      </Fragment>
    );
  });
}

function Source({ projectId, link }: { projectId: string; link: CalcLink }) {
  const revision = link.revision === NOT_SYNCED ? 'not synced' : `revision ${link.revision}`;
  return (
    <Tappable
      role="link"
      onPress={() => router.push(calculationLink(projectId, link.calculationId))}
    >
      <Row style={{ minHeight: SIZE.target }}>
        <Icon name="link" size={18} tone="accent" />
        <Text variant="caption" tone="accent">
          {`${quantityText(link)} from ${link.title}, ${revision}`}
        </Text>
      </Row>
    </Tappable>
  );
}
