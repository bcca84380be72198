import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';
import { STORAGE_FULL_MESSAGE } from '@/services/storage/unsentWork';
import { useWorkspace } from './useWorkspace';

/** How long typing must pause before it is kept. */
export const DRAFT_PAUSE_MS = 200;

/** Keeps a form's unsaved values across restarts. `schema` must be the same object on each render. */
export function useDraft<Value>(name: string, schema: z.ZodType<Value>) {
  const { drafts } = useWorkspace();
  const [found, setFound] = useState<{ name: string; value: Value | undefined }>();
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    let isCurrent = true;
    void drafts.read(name, schema).then((value) => {
      if (isCurrent) setFound({ name, value });
    });
    return () => {
      isCurrent = false;
    };
  }, [drafts, name, schema]);

  const save = useCallback(
    (value: Value) =>
      drafts.write(name, value).then(
        () => setProblem(undefined),
        () => setProblem(STORAGE_FULL_MESSAGE),
      ),
    [drafts, name],
  );
  const clear = useCallback(() => drafts.remove(name), [drafts, name]);

  const isLoaded = found?.name === name;
  return { isLoaded, initial: isLoaded ? found.value : undefined, problem, save, clear };
}
