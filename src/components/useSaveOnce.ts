import { useRef, useState } from 'react';

/** Saves once however often it is tapped, and is done only if `store` kept its value. */
export function useSaveOnce<Value>(store: (value: Value) => Promise<boolean>, onDone: () => void) {
  const [isSaving, setSaving] = useState(false);
  const isTaken = useRef(false);

  async function save(value: Value) {
    if (isTaken.current) return;
    isTaken.current = true;
    setSaving(true);
    if (await store(value)) return onDone();
    isTaken.current = false;
    setSaving(false);
  }

  return { save, isSaving };
}
