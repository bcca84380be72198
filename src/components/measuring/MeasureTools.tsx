import { quantityOf, scaleProblem, tracingProblem } from '@quoin/contract/measurements';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KIND_NAMES } from '@/measuring/writes';
import { SIZE, useLargeText } from '@/theme';
import { Button, type ButtonProps } from '../Button';
import { Tool, Tools } from '../canvas/Tools';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { KnownLengthSheet, RatioSheet } from './ScaleSheets';
import type { Measuring } from './useMeasuring';
import { figureOf, KIND_ICONS } from './wording';

interface MeasureToolsProps {
  measuring: Measuring;
  /** Only a PDF's page has a size on paper, and so a ratio. */
  isPdf: boolean;
  onOpen: (measurementId: string) => void;
  onDone: () => void;
}

/** What the bar says, and the one thing to do next. */
interface Step {
  figure?: string;
  hint: string;
  isProblem?: boolean;
  action?: ButtonProps;
}

const KINDS = [
  { kind: 'length', least: 2, hint: 'Tap each end and corner. Hold to magnify.' },
  { kind: 'area', least: 3, hint: 'Tap each corner in turn. Hold to magnify.' },
  { kind: 'count', least: 1, hint: 'Tap each thing to count it.' },
] as const;

export function MeasureTools({ measuring, isPdf, onOpen, onDone }: MeasureToolsProps) {
  const { gauge, points, scale, saved } = measuring;
  const [asking, setAsking] = useState<'length' | 'ratio'>();
  const largeText = useLargeText();
  const [from, to] = points;

  function scaleStep(): Step {
    if (!to) {
      const ratio = {
        label: 'Ratio',
        variant: 'secondary',
        onPress: () => setAsking('ratio'),
      } as const;
      return {
        hint: 'Tap both ends of a long, known length. Hold to magnify.',
        action: isPdf ? ratio : undefined,
      };
    }
    const problem = scaleProblem({ from, to, metres: 1 });
    if (problem) return { hint: problem, isProblem: true };
    return {
      hint: 'Drag an end to place it exactly.',
      action: { label: 'Next', onPress: () => setAsking('length') },
    };
  }

  function nextStep(): Step {
    const measured = KINDS.find(({ kind }) => kind === gauge);
    if (!measured) return scaleStep();
    if (saved) {
      const action = {
        label: 'Use it',
        variant: 'secondary',
        onPress: () => onOpen(saved.id),
      } as const;
      return { figure: figureOf(saved), hint: 'Saved. Tap to start the next.', action };
    }
    const { kind, least, hint } = measured;
    if (points.length < least) return { hint };
    const problem = tracingProblem({ kind, points });
    if (problem) return { hint: problem, isProblem: true };
    return {
      figure: figureOf({ kind, quantity: quantityOf({ kind, points }, scale?.metresPerPoint) }),
      hint: 'Drag to adjust.',
      action: { label: 'Save', onPress: measuring.save },
    };
  }

  const { figure, hint, isProblem, action } = nextStep();
  const sheet = { measuring, onClose: () => setAsking(undefined) };
  const status = (
    <Column role="status" gap="none" fill={!largeText}>
      {figure && <Text variant="figure">{figure}</Text>}
      <Text variant="caption" tone={isProblem ? 'danger' : undefined}>
        {hint}
      </Text>
    </Column>
  );
  return (
    <>
      {largeText && status}
      <Row spread style={!largeText && styles.step}>
        {points.length > 0 && (
          <IconButton
            icon="arrow-undo"
            label="Take back the last point"
            onPress={measuring.takeBack}
          />
        )}
        {!largeText && status}
        {action && <Button {...action} />}
      </Row>
      <Tools>
        {KINDS.map(({ kind }) => (
          <Tool
            key={kind}
            icon={KIND_ICONS[kind]}
            label={KIND_NAMES[kind]}
            selected={gauge === kind}
            onPress={() => measuring.choose(kind)}
          />
        ))}
        <Tool
          icon="resize-outline"
          label="Scale"
          selected={gauge === 'scale'}
          onPress={() => measuring.choose('scale')}
        />
        <Tool icon="checkmark" label="Done" onPress={onDone} />
      </Tools>
      {asking === 'ratio' && <RatioSheet {...sheet} />}
      {asking === 'length' && from && to && (
        <KnownLengthSheet {...sheet} from={from} to={to} isPdf={isPdf} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ step: { minHeight: SIZE.row } });
