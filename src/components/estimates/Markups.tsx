import { MAX_MARKUPS, type MarkupRequest } from '@quoin/contract/markups';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { plural } from '@/lib/plural';
import { MarkupSheet } from './MarkupSheet';
import type { Editor } from './WithEstimate';
import { percentText, totalText } from './wording';

const USUAL: MarkupRequest[] = [
  ...['Preliminaries', 'Overheads', 'Profit', 'Contingency', 'Tax'].map((label) => ({
    label,
    percent: '',
  })),
  { label: 'Discount', percent: '-' },
];

export function Markups({ estimate, prices: { totals }, currency, canEdit }: Editor) {
  const { lines, markups } = estimate.content;
  const [open, setOpen] = useState<{ index: number; markup: MarkupRequest }>();
  const add = (markup: MarkupRequest) => setOpen({ index: markups.length, markup });
  const figureTone = totals ? undefined : 'neutral';

  return (
    <>
      <Card rows>
        <ListRow
          title="Subtotal"
          subtitle={plural(lines.length, 'line')}
          figure={totalText(totals?.subtotal, currency)}
          figureTone={figureTone}
        />
        {markups.map((markup, index) => (
          <ListRow
            key={index}
            title={markup.label}
            subtitle={percentText(markup)}
            figure={totalText(totals?.markups[index]?.amount, currency)}
            figureTone={figureTone}
            onPress={canEdit ? () => setOpen({ index, markup }) : undefined}
          />
        ))}
      </Card>
      <Text variant="caption">Each mark-up applies to the subtotal and the mark-ups above it.</Text>
      {canEdit && markups.length < MAX_MARKUPS && (
        <>
          <SectionLabel>Add a mark-up</SectionLabel>
          <Row wrap>
            {USUAL.filter((usual) => !markups.some(({ label }) => label === usual.label)).map(
              (usual) => (
                <Chip key={usual.label} icon="add" label={usual.label} onPress={() => add(usual)} />
              ),
            )}
            <Chip icon="add" label="Other" onPress={() => add({ label: '', percent: '' })} />
          </Row>
        </>
      )}
      {open && (
        <MarkupSheet
          markup={open.markup}
          others={markups.filter((_, index) => index !== open.index)}
          place={open.index}
          isNew={open.index === markups.length}
          onDone={(all) => {
            setOpen(undefined);
            estimate.change(() => ({ markups: all }));
          }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
