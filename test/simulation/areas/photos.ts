import { attachmentKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { photoChangeWrite } from '@/photos/changeWrite';
import { deletePhoto } from '@/photos/deletionWrite';
import { mergePhotos } from '@/photos/gallery';
import { openIntake } from '@/photos/intake';
import { photoWrite } from '@/photos/photoWrite';
import { isOfKind } from '@/sync/writeKind';
import { JPEG } from '../../core/support/photographer';
import { photoForm } from '../../support/photos';
import type { SetUp, UserTurn } from '../play';

export const photos: SetUp = async ({ project, editor }) => {
  const path = `/projects/${project.id}/attachments`;
  const deleted = new Set<string>();

  async function attachment({ phone, workspace }: UserTurn) {
    const intake = workspace.part(openIntake);
    phone.camera.pick = async () => [{ uri: phone.disk.temporary(JPEG) }];
    await intake.pick(project.id, 'camera');
    const captions = intake.store.getState().waiting.map(({ id }) => [id, 'Pad F3']);
    await intake.add(project.id, 'progress', Object.fromEntries(captions));
  }

  return {
    writes: {
      attachment,

      async attachmentChange(turn) {
        const { phone, workspace, choose, serial, submit } = turn;
        await attachment(turn);
        const uploads = phone.items.filter((item) => isOfKind(item, photoWrite));
        const stored = await workspace.records.list(attachmentKind, project.id);
        const photo = choose(mergePhotos(stored, uploads, workspace.user));
        const change = { caption: `Pad F${serial}` };
        if (photo) await submit(photoChangeWrite, 0, { id: photo.id, change });
      },

      async attachmentDeletion(turn) {
        const {
          phone,
          workspace: { records, queue, user },
          choose,
          onceStored,
        } = turn;
        if (choose([true, false])) await attachment(turn);
        const uploads = phone.items.filter((item) => isOfKind(item, photoWrite));
        const shown = mergePhotos(await records.list(attachmentKind, project.id), uploads, user);
        const photo = choose(shown.filter(({ uploadedBy }) => uploadedBy === user.id));
        if (!photo) return;
        onceStored(() => deleted.add(photo.id));
        await deletePhoto(queue, photo);
      },
    },

    rivals: { addPhoto: () => editor.post(path, photoForm(JPEG)) },

    async checkAtEnd() {
      const { items } = await editor.get(path);
      assert.ok(!items.some(({ id }) => deleted.has(id)), 'a deleted photo stays deleted');
    },
  };
};
