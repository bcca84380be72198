import { plural } from '@/lib/plural';
import { isOpen } from '@/procurement/award';
import { Card } from '../Card';
import { Column } from '../Layout';
import { SectionLabel } from '../SectionLabel';
import { ToggleRow } from '../ToggleRow';
import type { Comparing } from './useBidDecisions';

export function Alternates({ tender, isApprover, chooseAlternate }: Comparing) {
  if (tender.alternates.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>Alternates</SectionLabel>
      <Card>
        {tender.alternates.map(({ name, isTaken, lineCount }) => (
          <ToggleRow
            key={name}
            title={name}
            subtitle={`${plural(lineCount, 'line')}, ${isTaken ? 'taken in' : 'left out'} for all suppliers`}
            value={isTaken}
            disabled={!isApprover || !isOpen(tender)}
            onChange={(take) => chooseAlternate(name, take)}
          />
        ))}
      </Card>
    </Column>
  );
}
