import { router } from 'expo-router';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/sheets/Sheet';
import type { Line } from '@/estimates/line';
import { DimensionList } from './DimensionList';
import { PartList } from './PartList';

interface LineFactsSheetProps {
  projectId: string;
  line: Line;
  rate: string | undefined;
  currency: string;
  onClose: () => void;
}

export const hasWorking = ({ dimensions, buildUp }: Line) => dimensions.length + buildUp.length > 0;

/** How a line was measured and priced, for someone who cannot change it. */
export function LineFactsSheet({ projectId, line, rate, currency, onClose }: LineFactsSheetProps) {
  const { description, unit, dimensions, buildUp } = line;
  return (
    <Sheet title="Working" subtitle={description} onClose={onClose}>
      {dimensions.length > 0 && (
        <>
          <SectionLabel>Dimensions</SectionLabel>
          <DimensionList
            rows={dimensions}
            unit={unit}
            drawings={{
              projectId,
              onOpen: (link) => {
                onClose();
                router.push(link);
              },
            }}
          />
        </>
      )}
      {buildUp.length > 0 && (
        <>
          <SectionLabel>Build-up</SectionLabel>
          <PartList parts={buildUp} rate={rate} unit={unit} currency={currency} />
        </>
      )}
    </Sheet>
  );
}
