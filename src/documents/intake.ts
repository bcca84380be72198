import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_MB } from '@quoin/contract/documents';
import { ignore } from '@/lib/tasks';
import type { PickedFile } from '@/services/device/device';
import type { Workspace } from '@/sync/workspace';
import type { QueuedDocument } from './documentWrite';
import { documentFolders } from './folders';

export type ChosenFile = Pick<QueuedDocument, 'id' | 'fileName' | 'fileBytes'>;

/** Takes files from the phone's chooser to where the queue sends them from. */
export async function openDocumentIntake({ device, user, queue }: Workspace) {
  const { unsent } = documentFolders(device, user.id);
  const forget = ({ id }: { id: string }) => unsent.remove(id).catch(ignore);

  async function takeIn({ uri, name: fileName }: PickedFile): Promise<ChosenFile> {
    const id = device.ids.uuid();
    await unsent.moveIn(uri, id).catch((cause) => {
      throw new Error(`${fileName} could not be copied. Free some space on the phone.`, { cause });
    });
    const fileBytes = (await unsent.facts(id))?.bytes ?? 0;
    if (fileBytes > 0 && fileBytes <= MAX_DOCUMENT_BYTES) return { id, fileName, fileBytes };
    await forget({ id });
    throw new Error(`${fileName} is ${fileBytes ? `larger than ${MAX_DOCUMENT_MB} MB` : 'empty'}.`);
  }

  // An app that is killed between choosing a file and adding it leaves its copy behind.
  const { items, unreadable } = queue.store.getState();
  const queued = new Set(items.flatMap(({ records }) => records));
  for (const id of await unsent.names().catch(() => [])) {
    if (unreadable === 0 && !queued.has(id)) await forget({ id });
  }

  return {
    /** Each file that is `chosen` must then be queued or forgotten. */
    async pick({ multiple }: { multiple: boolean }) {
      const chosen: ChosenFile[] = [];
      const refusals: string[] = [];
      for (const file of await device.files.pick({ multiple })) {
        await takeIn(file).then(
          (taken) => chosen.push(taken),
          ({ message }: Error) => refusals.push(message),
        );
      }
      return { chosen, refusals };
    },

    forget,
  };
}
