import { groupBySection } from '@quoin/contract/estimates';
import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import { joined } from '@/lib/joined';
import type { Findable } from '@/sync/findable';
import { queuedIn } from '@/sync/queuedIn';
import type { Workspace } from '@/sync/workspace';
import { contentOf, NO_CONTENT, type Content } from './content';
import { openEditing } from './editing';
import { estimateWrite } from './estimateWrite';
import { estimateLink } from './links';

/** The estimates, and then their lines, with this phone's own work laid over them. */
export async function findableEstimates(
  workspace: Workspace,
  projectId: string,
): Promise<Findable[]> {
  const { records, queue } = workspace;
  const summaries = await records.list(estimateSummaryKind, projectId);
  const reads = summaries.map(async ({ id, name }): Promise<[string, Content]> => {
    const saved = await records.get(estimateKind, projectId, id);
    return [id, { ...(saved ? contentOf(saved) : NO_CONTENT), name }];
  });
  const contents = new Map(await Promise.all(reads));
  const drafts = Object.values(workspace.part(openEditing).store.getState().drafts);
  for (const edit of [...queuedIn(queue, estimateWrite, projectId), ...drafts]) {
    if (edit.projectId === projectId) contents.set(edit.payload.estimateId, edit.payload.content);
  }

  return [
    ...[...contents].map(([id, { name, quote }]) => ({
      code: quote.reference ?? undefined,
      title: name,
      detail: quote.client?.split('\n')[0],
      link: estimateLink(projectId, id),
    })),
    ...[...contents].flatMap(([id, content]) =>
      groupBySection(content).flatMap(({ section, lines }) =>
        lines.map((line) => ({
          code: line.code,
          title: line.description,
          detail: joined([content.name, section?.name]),
          link: estimateLink(projectId, id, line.id),
        })),
      ),
    ),
  ];
}
