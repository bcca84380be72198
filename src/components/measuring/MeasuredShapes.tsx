import { quantityOf, tracingProblem } from '@quoin/contract/measurements';
import { crossesItself } from '@quoin/contract/points';
import type { Viewport } from '@/lib/viewport';
import { ON_PAPER } from '../canvas/paper';
import type { Drag } from '../canvas/tool';
import { TracedShape } from './TracedShape';
import type { Measuring } from './useMeasuring';
import { figureOf } from './wording';

interface MeasuredShapesProps {
  measuring: Measuring;
  viewport: Viewport;
  drag: Drag | undefined;
  /** Stands out from the others. */
  chosenId: string | undefined;
}

/** A page's measurements as SVG, and on top of them the one being taken. */
export function MeasuredShapes({ measuring, viewport, drag, chosenId }: MeasuredShapesProps) {
  const { measurements, adjusts, gauge, scale } = measuring;
  const kind = gauge === 'scale' ? 'length' : gauge;
  const points = drag?.points ?? measuring.points;
  const hasFigure = gauge !== 'scale' && drag && !tracingProblem({ kind, points });
  const quantity = hasFigure ? quantityOf({ kind, points }, scale?.metresPerPoint) : null;
  return (
    <>
      {measurements
        .filter(({ id }) => id !== adjusts?.id)
        .map((measurement) => (
          <TracedShape
            key={measurement.id}
            kind={measurement.kind}
            points={measurement.points}
            viewport={viewport}
            figure={figureOf(measurement)}
            colour={measurement.id === chosenId ? ON_PAPER.accent : ON_PAPER.success}
          />
        ))}
      <TracedShape
        active
        kind={kind}
        points={points}
        viewport={viewport}
        figure={figureOf({ kind, quantity })}
        colour={kind === 'area' && crossesItself(points) ? ON_PAPER.danger : ON_PAPER.accent}
      />
    </>
  );
}
