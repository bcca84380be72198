import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
import type { Line } from '@/estimates/line';
import { isFlagged, withRows } from '@/estimates/measuredRows';
import { useRowSources } from '@/estimates/useRowSources';
import { plural } from '@/lib/plural';
import type { Editor } from '../WithEstimate';

export function DrawingsNotice({ estimate: { projectId, content, change }, canEdit }: Editor) {
  const findSource = useRowSources(projectId);
  const flagsOf = (line: Line) =>
    line.dimensions.flatMap((row) => findSource(row) ?? []).filter(isFlagged);
  const flagged = content.lines.map(flagsOf).filter((flags) => flags.length > 0);
  const moved = flagged.flat().filter(({ newFigure }) => newFigure).length;
  const needsMeasuring = flagged
    .flat()
    .some(({ measurement, isSuperseded }) => !measurement || isSuperseded);

  function withNewFigures(line: Line) {
    if (!flagsOf(line).some(({ newFigure }) => newFigure)) return line;
    const rows = line.dimensions.map((row) => ({
      ...row,
      measured: findSource(row)?.newFigure ?? row.measured,
    }));
    return withRows(line, rows);
  }

  function takeAll() {
    change(({ lines }) => ({ lines: lines.map(withNewFigures) }));
    toast(`Took ${plural(moved, 'new figure')}`);
  }

  if (flagged.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="map-outline"
      title={`The drawings have changed under ${plural(flagged.length, 'line')}`}
      message={
        needsMeasuring
          ? 'The quantities stay as they were. Measure again on the current drawing, and remove the old row.'
          : 'The quantities stay as they were until the new figures are taken.'
      }
      action={
        canEdit && moved > 0
          ? { label: `Take ${plural(moved, 'new figure')}`, onPress: takeAll }
          : undefined
      }
    />
  );
}
