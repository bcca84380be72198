import type { DimensionRow } from '@quoin/contract/dimensions';
import { documentName } from '@quoin/contract/documents';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useMeasuredRows } from '@/estimates/useRowSources';
import { joined } from '@/lib/joined';
import { rowText } from '../wording';

interface TakeMeasurementProps {
  projectId: string;
  onTake: (row: DimensionRow) => void;
}

/** Shown only where something has been measured. */
export function TakeMeasurement({ projectId, onTake }: TakeMeasurementProps) {
  const measured = useMeasuredRows(projectId);
  const [isOpen, setOpen] = useState(false);
  if (measured.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="map-outline"
        label="From a drawing"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Which measurement?"
          options={measured.map(({ id, row, document }) => ({
            value: id,
            label: joined([row.label, rowText(row)]),
            detail: documentName(document),
          }))}
          onChange={(chosen) => onTake(measured.find(({ id }) => id === chosen)!.row)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
