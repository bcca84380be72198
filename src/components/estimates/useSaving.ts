import type { Estimate } from '@quoin/contract/estimates';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { announceSave } from '@/components/sync/announceSave';
import type { Submitted } from '@/sync/queue';

type Result = Submitted<Estimate>;

/** Follows a save and says what became of it. `next` runs only if the user is still on the screen. */
export function useSaving() {
  const navigation = useNavigation();
  const [isSaving, setSaving] = useState(false);

  async function follow(saving: Promise<Result | undefined>, next: (result: Result) => void) {
    setSaving(true);
    const result = await saving;
    setSaving(false);
    if (!result) return;
    announceSave(result, () => 'Estimate saved');
    if (navigation.isFocused()) next(result);
  }

  return { isSaving, follow };
}
