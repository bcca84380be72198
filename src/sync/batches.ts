import { ignore } from '@/lib/tasks';
import type { Documents } from '@/services/storage/documents';

/** What is read together: all of a kind's records in a project, or the one that `id` names. */
export interface Group {
  projectId: string;
  type: string;
  id?: string;
}

/** One stored text. It is never rewritten, and its key says all this, so there is no index to keep. */
export interface Batch extends Group {
  /** Batches are numbered in the order that they were made. */
  number: number;
  format: number;
  length: number;
  /** It holds a part of all that there was, and not some changes to that. */
  isBase: boolean;
  /** The text itself, while the disk has no room for it. */
  unwritten?: string;
}

const NAME = /^([^/]+)\/([^/]+)\/([^/]*)\/(\d+)-(\d+)-(\d+)-(base|changes)$/;

export const lengthOf = (batches: Batch[]) => batches.reduce((sum, { length }) => sum + length, 0);

export type Batches = ReturnType<typeof openBatches>;

/** The batches under `root`, oldest first. Opening reads none of them. */
export function openBatches(documents: Documents, root: string, firstNumber: number) {
  const nameOf = ({ projectId, type, id = '', number, format, length, isBase }: Batch) =>
    `${root}${projectId}/${type}/${encodeURIComponent(id)}/` +
    [number, format, length, isBase ? 'base' : 'changes'].join('-');

  function batchNamed(name: string): Batch | undefined {
    const [, projectId, type, id, number, format, length, holds] =
      NAME.exec(name.slice(root.length)) ?? [];
    if (!projectId || !type) return undefined;
    return {
      projectId,
      type,
      id: id ? decodeURIComponent(id) : undefined,
      number: Number(number),
      format: Number(format),
      length: Number(length),
      isBase: holds === 'base',
    };
  }

  const found = documents.names(root).flatMap((name) => batchNamed(name) ?? []);
  const all = new Set(found.sort((a, b) => a.number - b.number));
  let nextNumber = Math.max(firstNumber, (found.at(-1)?.number ?? 0) + 1);

  const list = () => [...all];
  const of = (projectId: string) => list().filter((batch) => batch.projectId === projectId);

  const read = async (batch: Batch): Promise<unknown> =>
    batch.unwritten ? JSON.parse(batch.unwritten) : documents.read(nameOf(batch)).catch(ignore);

  return {
    list,
    of,
    in: ({ projectId, type, id }: Group) =>
      of(projectId).filter((batch) => batch.type === type && batch.id === id),
    nextNumber: () => nextNumber,
    /** Gives undefined where the text cannot be read. */
    read,

    /** Makes a batch in memory. */
    add(label: Group & Pick<Batch, 'format' | 'isBase'>, content: unknown) {
      const unwritten = JSON.stringify(content);
      const batch: Batch = { ...label, number: nextNumber++, length: unwritten.length, unwritten };
      all.add(batch);
      return batch;
    },

    async write(batch: Batch) {
      if (batch.unwritten) await documents.write(nameOf(batch), batch.unwritten);
      batch.unwritten = undefined;
    },

    async moveToMemory(batch: Batch) {
      batch.unwritten ??= JSON.stringify((await read(batch)) ?? null);
      await documents.remove(nameOf(batch));
    },

    /** Oldest first, so that a kill never uncovers a record that a later batch had replaced. */
    async remove(batches: Batch[]) {
      for (const batch of batches) {
        if (!batch.unwritten) await documents.remove(nameOf(batch));
        all.delete(batch);
      }
    },
  };
}
