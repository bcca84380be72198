import { withMoves } from '@quoin/contract/forecast';
import type { Project } from '@quoin/contract/projects';
import { forecastWeekKind } from '@quoin/contract/records';
import { formatDate } from '@/lib/dates';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { useRecords } from '@/sync/useRecords';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../sheets/Sheet';
import { formatSize } from './MarginBadge';
import { WeeksChart } from './WeeksChart';

const MOST_WEEKS_LISTED = 26;
const TOO_FEW_WEEKS = 'A chart shows here once the figures have changed in two different weeks.';

function describeMove(move: string, currency: string) {
  if (signOf(move) === 0) return 'No change';
  return `${signOf(move) > 0 ? 'Up' : 'Down'} ${formatSize(move, currency)}`;
}

export function WeeksSheet({
  project: { id, currency },
  onClose,
}: {
  project: Project;
  onClose: () => void;
}) {
  const { data: weeks = [], isWhole } = useRecords(forecastWeekKind, id);
  return (
    <Sheet title="Forecast by week" subtitle="As it stood at the end of each" onClose={onClose}>
      {weeks.length > 1 ? (
        <WeeksChart weeks={weeks} />
      ) : (
        <Notice
          message={isWhole ? TOO_FEW_WEEKS : 'The earlier weeks are not on this phone yet.'}
        />
      )}
      {weeks.length > 0 && (
        <Card rows>
          {withMoves(weeks)
            .slice(0, MOST_WEEKS_LISTED)
            .map(({ week, budget, forecast, move }) => (
              <ListRow
                key={week}
                title={`Week of ${formatDate(week)}`}
                subtitle={`Budget ${formatMoney(budget, currency)}`}
                figure={formatMoney(forecast, currency)}
                figureNote={move && describeMove(move, currency)}
              />
            ))}
        </Card>
      )}
    </Sheet>
  );
}
