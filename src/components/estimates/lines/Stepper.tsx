import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import type { Step } from '@/estimates/arranging';

/** Buttons rather than a drag, which a glove or a screen reader could not make. */
export function Stepper({ name, onStep }: { name: string; onStep: (step: Step) => void }) {
  return (
    <Row gap="none">
      <IconButton
        variant="quiet"
        icon="arrow-up"
        label={`Move ${name} up`}
        onPress={() => onStep(-1)}
      />
      <IconButton
        variant="quiet"
        icon="arrow-down"
        label={`Move ${name} down`}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
