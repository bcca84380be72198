import { markFontSize } from '@quoin/contract/marks';
import { markKind } from '@quoin/contract/records';
import { documentLink } from '@/documents/links';
import { pageNamer } from '@/documents/search';
import { photoLink } from '@/photos/links';
import type { Findable } from '@/sync/findable';
import type { Workspace } from '@/sync/workspace';
import { widthOfWords } from '@/theme/typeScale';
import { withQueuedMarks } from './shownMarks';

/** The marks that have words, each of which opens where it was written. */
export async function findableMarks(workspace: Workspace, projectId: string) {
  const { records, queue, user } = workspace;
  const namePage = await pageNamer(workspace, projectId);
  const items = queue.store.getState().items.filter((item) => item.projectId === projectId);
  const marks = withQueuedMarks(await records.list(markKind, projectId), items, user.id);
  return marks.flatMap(({ text: title, on, points, weight }): Findable[] => {
    if (!title) return [];
    if ('attachmentId' in on) {
      return [{ title, detail: 'On a photo', link: photoLink(projectId, on.attachmentId) }];
    }
    const [x = 0, y = 0] = points[0] ?? [];
    const middle = x + widthOfWords(title, markFontSize({ weight })) / 2;
    const link = documentLink(projectId, on.documentId, { page: on.page, at: [middle, y] });
    return [{ title, detail: namePage(on), link }];
  });
}
