import { measurementLabelField } from '@quoin/contract/measurements';
import { useState } from 'react';
import { measuredRow } from '@/estimates/measuredRows';
import type { ShownMeasurement } from '@/measuring/takeOff';
import { measurementDeletionWrite, measurementWrite } from '@/measuring/writes';
import { confirm } from '../dialogs/dialogs';
import { AddToEstimate } from '../estimates/line/AddToEstimate';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';
import { WordsSheet } from '../sheets/WordsSheet';
import { useAddToQueue } from '../sync/useAddToQueue';
import { Text } from '../Text';
import { figureOf, nameOf } from './wording';

interface MeasurementSheetProps {
  projectId: string;
  measurement: ShownMeasurement;
  canEdit: boolean;
  onAdjust: () => void;
  onClose: () => void;
}

export function MeasurementSheet({
  projectId,
  measurement,
  canEdit,
  onAdjust,
  onClose,
}: MeasurementSheetProps) {
  const addToQueue = useAddToQueue();
  const [step, setStep] = useState<'name' | 'estimate'>();
  const { authorName, version: baseVersion } = measurement;
  const write = { projectId, baseVersion, payload: measurement };

  async function remove() {
    const isWanted = await confirm({
      title: 'Delete this measurement?',
      message: 'It goes for everyone. An estimate that took it keeps its quantity, and is flagged.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (isWanted && (await addToQueue(measurementDeletionWrite, write))) onClose();
  }

  const row = measuredRow(measurement);
  if (step === 'estimate' && row)
    return <AddToEstimate projectId={projectId} row={row} onClose={onClose} />;
  if (step === 'name') {
    return (
      <WordsSheet
        title="Name this measurement"
        label="Name"
        words={measurement.label}
        rule={measurementLabelField}
        submitLabel="Save name"
        onSubmit={(label) =>
          addToQueue(measurementWrite, { ...write, payload: { ...measurement, label } })
        }
        onClose={() => setStep(undefined)}
      />
    );
  }

  return (
    <Sheet
      title={nameOf(measurement)}
      subtitle={authorName ? `Measured by ${authorName}` : 'Saved on this phone'}
      onClose={onClose}
    >
      <Text variant="figureLarge">{figureOf(measurement) ?? 'No scale'}</Text>
      {canEdit && (
        <>
          {row && (
            <SheetItem
              icon="receipt-outline"
              label="Add to estimate"
              onPress={() => setStep('estimate')}
            />
          )}
          <SheetItem
            icon="text"
            label={measurement.label ? 'Rename' : 'Name it'}
            onPress={() => setStep('name')}
          />
          <SheetItem icon="move" label="Move its points" onPress={onAdjust} />
          <SheetItem danger icon="trash-outline" label="Delete" onPress={remove} />
        </>
      )}
    </Sheet>
  );
}
