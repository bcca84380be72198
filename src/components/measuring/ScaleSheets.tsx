import { metresPerPointOf, type ScaleBasis } from '@quoin/contract/measurements';
import type { Point } from '@quoin/contract/points';
import { useState } from 'react';
import { plural } from '@/lib/plural';
import { readKnownLength, readRatio, type KnownLength } from '@/measuring/scaleForm';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { NumberField } from '../NumberField';
import { Segments } from '../Segments';
import { Sheet } from '../sheets/Sheet';
import { useSaveOnce } from '../useSaveOnce';
import { useSheetForm } from '../sheets/useSheetForm';
import type { Measuring } from './useMeasuring';
import { ratioText } from './wording';

interface ScaleSheetProps {
  measuring: Measuring;
  onClose: () => void;
}

const UNITS = [
  { value: 'm', label: 'Metres' },
  { value: 'mm', label: 'Millimetres' },
  { value: 'ft', label: 'Feet' },
] as const;

const NO_LENGTH: KnownLength = { length: '', unit: 'm', inches: '' };

function useScaleSheet({ measuring, onClose }: ScaleSheetProps) {
  // A scale that a colleague sets while this is open has not been seen, and must not be replaced.
  const [seenVersion] = useState(measuring.scale?.version ?? 0);
  const affected = measuring.measurements.filter(({ kind }) => kind !== 'count').length;
  const subtitle =
    affected > 0
      ? `This changes ${plural(affected, 'measurement')}. An estimate keeps its quantities until someone takes the new ones.`
      : undefined;
  return {
    ...useSaveOnce((basis: ScaleBasis) => measuring.setScale(basis, seenVersion), onClose),
    sheet: { subtitle, onClose },
  };
}

export function KnownLengthSheet({
  from,
  to,
  isPdf,
  ...props
}: ScaleSheetProps & { from: Point; to: Point; isPdf: boolean }) {
  const { save, isSaving, sheet } = useScaleSheet(props);
  const form = useSheetForm(NO_LENGTH, readKnownLength, (metres) => save({ from, to, metres }));
  const { unit } = form.values;
  const ratio =
    isPdf && form.value && ratioText(metresPerPointOf({ from, to, metres: form.value }));
  return (
    <Sheet title="How long is that?" {...sheet} dirty={form.dirty}>
      <Segments
        label="Unit"
        options={UNITS}
        value={unit}
        onChange={(next) => form.set({ unit: next })}
      />
      <NumberField
        label="Known length"
        unit={unit}
        autoFocus
        {...form.field('length', unit === 'ft' ? 'inches' : undefined)}
      />
      {unit === 'ft' && <NumberField label="And inches" unit="in" {...form.field('inches')} />}
      {ratio ? (
        <Notice message={`That makes the page ${ratio}. Check it against the printed scale.`} />
      ) : null}
      <Button label="Set scale" busy={isSaving} onPress={form.submit} />
    </Sheet>
  );
}

export function RatioSheet(props: ScaleSheetProps) {
  const { save, isSaving, sheet } = useScaleSheet(props);
  const form = useSheetForm({ ratio: '' }, readRatio, (ratio) => save({ ratio }));
  return (
    <Sheet title="Scale from a ratio" {...sheet} dirty={form.dirty}>
      <NumberField
        label="One to"
        help="50 for 1:50, or 96 for 1/8 inch to the foot."
        autoFocus
        {...form.field('ratio')}
      />
      <Notice message="A ratio holds only if the PDF has the sheet’s full size. Measure a printed dimension to be sure." />
      <Button label="Set scale" busy={isSaving} onPress={form.submit} />
    </Sheet>
  );
}
