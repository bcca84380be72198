import { postAttachmentDeletion } from '@quoin/contract/endpoints/attachments';
import { attachmentKind } from '@quoin/contract/records';
import { z } from 'zod';
import { projectLink } from '@/projects/links';
import { removal } from '@/sync/keptKind';
import type { Queue, Submitted } from '@/sync/queue';
import { isOfKind, type WriteKind } from '@/sync/writeKind';
import { photoTitle } from './categories';
import { photoWrite, type NewPhoto } from './photoWrite';

const deletionSchema = z.object({ id: z.string(), title: z.string() });
export type Deletion = z.infer<typeof deletionSchema>;

export const deletionWrite: WriteKind<Deletion, void> = {
  name: 'attachmentDeletion',
  payload: deletionSchema,
  records: ({ id }) => [id],
  send: ({ projectId, payload }, { call }) =>
    call(postAttachmentDeletion, { params: { id: projectId }, body: { id: payload.id } }),
  changes: (_reply, { payload }) => [removal(attachmentKind, payload.id)],
  describe: ({ title }) => ({ title: 'Delete a photo', detail: title }),
  route: ({ projectId }) => projectLink(projectId, 'photos'),
};

/**
 * An upload that may have reached the server is followed by a deletion, which is stored before the
 * upload is dropped. One that never left the phone is only dropped.
 */
export async function deletePhoto(
  queue: Queue,
  photo: NewPhoto & { projectId: string },
): Promise<Submitted<void>> {
  const { id, projectId } = photo;
  const write = { projectId, baseVersion: 0, payload: { id, title: photoTitle(photo) } };
  const upload = queue.store
    .getState()
    .items.find((item) => isOfKind(item, photoWrite) && item.payload.id === id);

  if (upload && !queue.mayHaveArrived(upload)) {
    await queue.discard(upload.id);
    // Its turn to be sent can have come just before its turn to be dropped.
    if (!queue.mayHaveArrived(upload)) return { status: 'synced', reply: undefined };
  }
  const stored = await queue.add(deletionWrite, write);
  if (stored.status !== 'queued') return stored;
  const [outcome] = await Promise.all([
    queue.outcomeOf<void>(stored.itemId),
    upload && queue.discard(upload.id),
  ]);
  return outcome;
}
