import type { BudgetLine } from '@quoin/contract/budget';
import { hasForecast, overrunsOf } from '@quoin/contract/forecast';
import type { InboxItem } from '@quoin/contract/inbox';
import { openItems } from '@quoin/contract/inboxRules';
import type { Project } from '@quoin/contract/projects';
import * as kinds from '@quoin/contract/records';
import { holdsAllOf, NOT_FOLLOWED } from '@/sync/feedState';
import type { Workspace } from '@/sync/workspace';

/** The server's items as of `position` in a project's log, but the phone's own for each record that is newer. */
export async function withNewerRecords(
  { records, stored }: Workspace,
  project: Project,
  answered: InboxItem[],
  position: number,
) {
  const feed = stored.getState()[project.id]?.feed ?? NOT_FOLLOWED;
  let standing = answered;

  async function takeNewer<Shape>(kind: kinds.RecordKind<Shape>) {
    const isAllNewer = feed.position > position && holdsAllOf(kind.type, feed);
    const entries = await records.entriesOf(kind, project.id);
    const isNewer = (id: string) =>
      isAllNewer || (entries.get(id)?.position ?? position) > position;
    standing = standing.filter(({ record }) => record.type !== kind.type || !isNewer(record.id));
    return [...entries.values()].flatMap(({ id, record }) =>
      record && isNewer(id) ? [record] : [],
    );
  }

  async function takeOverruns() {
    const [totals] = await takeNewer(kinds.budgetTotalsKind);
    if (!totals || !('worstLines' in totals)) return [];
    standing = standing.filter(({ kind }) => kind !== 'costCodeOver');
    // A long budget is read only where its summary does not name every overrun.
    const lines =
      totals.overCount > totals.worstLines.length
        ? await records.list(kinds.budgetLineKind, project.id)
        : totals.worstLines;
    return overrunsOf({
      totals,
      lines: lines.filter((line): line is BudgetLine => hasForecast(line)),
    });
  }

  const newer = openItems(project, {
    calculations: await takeNewer(kinds.calculationKind),
    packages: await takeNewer(kinds.packageKind),
    variations: await takeNewer(kinds.variationKind),
    undecidedRows: (await takeNewer(kinds.boqSummaryKind))[0]?.tallies.imported,
    overruns: await takeOverruns(),
    photos: await takeNewer(kinds.attachmentKind),
  });
  return [...standing, ...newer];
}
