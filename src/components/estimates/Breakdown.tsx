import { COST_KIND_NAMES, COST_KINDS, type Resource } from '@quoin/contract/estimates';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import type { BodyProps } from '@/components/BodyFrame';
import { Card } from '@/components/Card';
import { ListBody } from '@/components/ListBody';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { daysUntil } from '@/estimates/forms';
import { formatDate } from '@/lib/dates';
import { joined } from '@/lib/joined';
import { formatMoney } from '@/lib/numbers';
import { useNow } from '@/lib/useNow';
import { EstimateNotices } from './EstimateNotices';
import type { Editor } from './WithEstimate';
import { quantityText, totalText } from './wording';

function oldestRateText(date: string, now: number) {
  const age =
    daysUntil(date, now) < -1 &&
    `, ${formatDistanceStrict(parseISO(date), now, { roundingMethod: 'floor' })} ago`;
  return `The oldest book rate is from ${formatDate(date)}${age || ''}.`;
}

/** Where the net cost goes, and what the build-ups call for. */
export function Breakdown({ editor, ...body }: BodyProps & { editor: Editor }) {
  const {
    estimate,
    prices: { totals },
    currency,
  } = editor;
  const now = useNow();
  const resources = estimate.saveState === 'synced' ? estimate.saved?.resources : undefined;
  const hasBuildUps = estimate.content.lines.some(({ buildUp }) => buildUp.length > 0);
  const kinds = totals ? COST_KINDS.filter((kind) => Number(totals.split[kind]) !== 0) : [];

  const header = (
    <>
      <EstimateNotices {...editor} />
      <Card rows label="Net cost by kind">
        {totals &&
          kinds.map((kind) => {
            const amount = totals.split[kind];
            const share = Number(amount) / Number(totals.subtotal);
            return (
              <ListRow
                key={kind}
                title={COST_KIND_NAMES[kind]}
                figure={formatMoney(amount, currency)}
              >
                {share > 0 && share <= 1 && (
                  <ProgressBar label={`Share of ${COST_KIND_NAMES[kind]}`} value={share} />
                )}
              </ListRow>
            );
          })}
        <ListRow
          title="Net cost"
          figure={totalText(totals?.subtotal, currency)}
          figureTone={totals ? 'accent' : 'neutral'}
        />
      </Card>
      {totals?.oldestRateDate ? (
        <Notice icon="calendar-outline" message={oldestRateText(totals.oldestRateDate, now)} />
      ) : null}
      <SectionLabel>To buy and hire</SectionLabel>
      {!resources?.length && (
        <Text variant="caption">
          {hasBuildUps && !resources
            ? 'The list follows once the estimate is saved and has synced.'
            : 'Build up a line’s rate from labour, material and plant, and they are added up here.'}
        </Text>
      )}
    </>
  );

  const renderResource = (resource: Resource) => (
    <ListRow
      title={resource.description}
      subtitle={joined([COST_KIND_NAMES[resource.kind], resource.code])}
      figure={quantityText(resource)}
      figureNote={formatMoney(resource.amount, currency)}
    />
  );

  return (
    <ListBody
      {...body}
      header={header}
      data={resources ?? []}
      renderItem={({ item }) => renderResource(item)}
    />
  );
}
