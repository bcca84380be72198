import type { BoqRow } from '@quoin/contract/boq';
import { formatMoney } from '@/lib/numbers';
import { sumOfRows } from '@/procurement/billReview';
import { listRefs, nameRows } from '@/procurement/boqDecisionWrite';
import { Card } from '../Card';
import { DecisionStatus } from '../decisions/DecisionStatus';
import { confirm } from '../dialogs/dialogs';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { RowFacts } from './RowFacts';

/** The phone cannot undo an acceptance, and a gloved thumb can land on the wrong row. */
export function confirmRows(rows: BoqRow[], currency: string) {
  const only = rows.length === 1 ? rows[0] : undefined;
  return confirm({
    title: `Accept ${nameRows(rows)}?`,
    message: 'An accepted row can be reopened only on the web.',
    confirmLabel: only ? 'Accept row' : 'Accept rows',
    content: only ? (
      <Card>
        <RowFacts row={only} currency={currency} />
        <DecisionStatus record={{ ...only, isPending: false }} />
      </Card>
    ) : (
      <SelectionNotes rows={rows} currency={currency} />
    ),
  });
}

function SelectionNotes({ rows, currency }: { rows: BoqRow[]; currency: string }) {
  const sections = [...new Set(rows.map(({ section }) => section))];
  const place = sections.length > 1 ? `${sections.length} sections` : sections[0];
  const flagged = rows.filter(({ flag }) => flag);
  const rejected = rows.filter(({ status }) => status === 'rejected');
  return (
    <>
      <Column gap="none">
        <Text variant="caption">{place ? `Their sum, in ${place}` : 'Their sum'}</Text>
        <Text variant="figureLarge">{formatMoney(sumOfRows(rows), currency)}</Text>
      </Column>
      <Text variant="code" tone="text">
        {listRefs(rows)}
      </Text>
      {flagged.length > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          title={`${flagged.length} flagged`}
          message={listRefs(flagged)}
        />
      )}
      {rejected.length > 0 && (
        <Notice
          tone="warning"
          title={`${rejected.length} rejected before`}
          message={listRefs(rejected)}
        />
      )}
    </>
  );
}
