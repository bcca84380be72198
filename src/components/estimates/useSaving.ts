import type { Estimate } from '@quoin/contract/estimates';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { toast } from '@/components/Toast';
import type { Submitted } from '@/sync/queue';

type Result = Submitted<Estimate>;

function announce(result: Result) {
  if (result.status === 'synced') toast('Estimate saved');
  else if (result.status === 'queued') toast('Saved on this phone');
  else if ('message' in result) toast(result.message, 'danger');
}

/** Follows a save and says what became of it. `next` runs only if the user is still on the screen. */
export function useSaving() {
  const navigation = useNavigation();
  const [isSaving, setSaving] = useState(false);

  async function follow(saving: Promise<Result | undefined>, next: (result: Result) => void) {
    setSaving(true);
    const result = await saving;
    setSaving(false);
    if (!result) return;
    announce(result);
    if (navigation.isFocused()) next(result);
  }

  return { isSaving, follow };
}
