import { useRef, useState } from 'react';
import { documentWrite } from '@/documents/documentWrite';
import { openDocumentIntake, type ChosenFile } from '@/documents/intake';
import { firstNaming, namesakeOf, type Naming } from '@/documents/naming';
import { useDocuments } from '@/documents/useDocuments';
import { useWorkspace } from '@/sync/useWorkspace';
import { inform } from '../dialogs/dialogs';
import { useAddToQueue } from '../sync/useAddToQueue';

const NOT_OPENED = { chosen: [], refusals: ['The phone could not open its files. Try again.'] };

/**
 * Adds documents from the phone's files. One alone waits as `file` to be named. Several go by their
 * files' names, except any that may be a new revision: those wait in turn.
 */
export function useChosenFile(projectId: string) {
  const intake = useWorkspace().part(openDocumentIntake);
  const { documents } = useDocuments(projectId);
  const addToQueue = useAddToQueue();
  const [[file], setWaiting] = useState<ChosenFile[]>([]);
  const additions = useRef(new WeakMap<ChosenFile, Promise<boolean>>());

  const enqueue = (chosen: ChosenFile, naming: Naming, supersedes: string | null = null) =>
    addToQueue(documentWrite, {
      projectId,
      baseVersion: 0,
      payload: { ...chosen, ...naming, supersedes },
    });

  return {
    file,

    async pick(options: { multiple: boolean }) {
      const { chosen, refusals } = await intake.pick(options).catch(() => NOT_OPENED);
      const problems = [...refusals];
      const waiting: ChosenFile[] = [];
      for (const one of chosen) {
        const naming = firstNaming(one.fileName);
        if (chosen.length === 1 || namesakeOf(naming, documents)) waiting.push(one);
        else if (!(await enqueue(one, naming))) {
          await intake.forget(one);
          problems.push(`${one.fileName} could not be saved on this phone.`);
        }
      }
      setWaiting(waiting);
      if (problems.length > 0) await inform({ title: 'Not added', message: problems.join('\n') });
    },

    async add(naming: Naming, supersedes?: string) {
      if (!file) return false;
      const addition = enqueue(file, naming, supersedes);
      additions.current.set(file, addition);
      return addition;
    },

    async close() {
      setWaiting((waiting) => waiting.filter((other) => other !== file));
      if (file && !(await additions.current.get(file))) await intake.forget(file);
    },
  };
}
