import { useRef, useState } from 'react';
import { documentWrite } from '@/documents/documentWrite';
import { openDocumentIntake, type ChosenFile } from '@/documents/intake';
import { firstNaming, type Naming } from '@/documents/naming';
import { useWorkspace } from '@/sync/useWorkspace';
import { inform } from '../dialogs/dialogs';
import { useAddToQueue } from '../sync/useAddToQueue';

const NOT_OPENED = { chosen: [], refusals: ['The phone could not open its files. Try again.'] };

/** Adds documents from the phone's files. One alone waits as `file` to be named; several go by theirs. */
export function useChosenFile(projectId: string, supersedes: string | null = null) {
  const intake = useWorkspace().part(openDocumentIntake);
  const addToQueue = useAddToQueue();
  const [file, setFile] = useState<ChosenFile>();
  const isQueued = useRef(Promise.resolve(false));

  const enqueue = (chosen: ChosenFile, naming: Naming) =>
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
      isQueued.current = Promise.resolve(false);
      if (chosen.length === 1) setFile(chosen[0]);
      for (const one of chosen.length > 1 ? chosen : []) {
        if (await enqueue(one, firstNaming(one.fileName))) continue;
        await intake.forget(one);
        problems.push(`${one.fileName} could not be saved on this phone.`);
      }
      if (problems.length > 0) await inform({ title: 'Not added', message: problems.join('\n') });
    },

    add(naming: Naming) {
      if (file) isQueued.current = enqueue(file, naming);
      return isQueued.current;
    },

    async close() {
      setFile(undefined);
      if (file && !(await isQueued.current)) await intake.forget(file);
    },
  };
}
