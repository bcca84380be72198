import { MAX_MARKUPS, type MarkupKind, type MarkupRequest } from '@quoin/contract/markups';
import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { usualPlace } from '@/estimates/markups';
import { MarkupList } from './MarkupList';
import { MarkupSheet } from './MarkupSheet';
import type { Editor } from './WithEstimate';

const USUAL: [label: string, kind: MarkupKind][] = [
  ['Preliminaries', 'markup'],
  ['Overheads', 'markup'],
  ['Contingency', 'markup'],
  ['Profit', 'markup'],
  ['Margin', 'margin'],
  ['Discount', 'discount'],
  ['Tax', 'tax'],
];

export function Markups({ estimate, prices: { totals }, currency, canEdit }: Editor) {
  const { markups } = estimate.content;
  const [open, setOpen] = useState<{ place: number; markup: MarkupRequest }>();
  const add = (label: string, kind: MarkupKind) =>
    setOpen({ place: usualPlace(markups, kind), markup: { label, kind, percent: '' } });

  return (
    <>
      <MarkupList
        content={estimate.content}
        totals={totals}
        currency={currency}
        onPress={canEdit ? (place) => setOpen({ place, markup: markups[place]! }) : undefined}
      />
      <Text variant="caption">Each mark-up applies to the subtotal and the mark-ups above it.</Text>
      {canEdit && markups.length < MAX_MARKUPS && (
        <>
          <SectionLabel>Add a mark-up</SectionLabel>
          <Row wrap>
            {USUAL.filter(([usual]) => !markups.some(({ label }) => label === usual)).map(
              ([label, kind]) => (
                <Chip key={label} icon="add" label={label} onPress={() => add(label, kind)} />
              ),
            )}
            <Chip icon="add" label="Other" onPress={() => add('', 'markup')} />
          </Row>
        </>
      )}
      {open && <MarkupSheet estimate={estimate} {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
