import type { Estimate } from '@quoin/contract/estimates';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { announceSave } from '@/components/sync/announceSave';
import type { Target } from '@/estimates/editing';
import { conflictLink } from '@/estimates/links';
import { useEditing } from '@/estimates/useEstimates';
import type { Submitted } from '@/sync/queue';

type Result = Submitted<Estimate>;

export function useSaving({ projectId, estimateId }: Target) {
  const editing = useEditing();
  const navigation = useNavigation();
  const [isSaving, setSaving] = useState(false);

  /** Says what became of a save. `next` runs only if the user is still on the screen. */
  async function follow(saving: Promise<Result | undefined>, next: (result: Result) => void) {
    setSaving(true);
    const result = await saving;
    setSaving(false);
    if (!result) return;
    announceSave(result, () => 'Estimate saved');
    if (navigation.isFocused()) next(result);
  }

  const resolve = () => router.navigate(conflictLink(projectId, estimateId));
  const save = () =>
    follow(editing.save(estimateId), ({ status }) => status === 'conflict' && resolve());
  return { isSaving, follow, save, resolve };
}
