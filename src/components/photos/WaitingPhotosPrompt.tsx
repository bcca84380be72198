import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { plural } from '@/lib/plural';
import { useIntake, useWaitingPhotos } from '@/photos/usePhotos';
import { projectsQuery } from '@/sync/storedQuery';
import { useWorkspace } from '@/sync/useWorkspace';
import { confirm } from '../dialogs/dialogs';
import { openNewPhotos, photosTab } from './photoRoutes';

/** Offers photos that were taken before the app was closed or killed, wherever the app reopens. */
export function WaitingPhotosPrompt() {
  const { cache } = useWorkspace();
  const intake = useIntake();
  const toOffer = useStore(intake.store, (state) => state.toOffer);
  const count = useWaitingPhotos(toOffer).length;
  const path = usePathname();

  const offer = useEffectEvent(async (projectId: string) => {
    intake.markOffered();
    if (count === 0 || path === `/projects/${projectId}/photos/new`) return;
    const project = (await cache.peek(projectsQuery))?.find(({ id }) => id === projectId);
    const wantsTo = await confirm({
      title: `Finish adding ${plural(count, 'photo')}?`,
      message: `What you took for ${project?.name ?? 'a project'} is safe on this phone, but has not been added yet.`,
      cancelLabel: 'Later',
      confirmLabel: 'Finish adding',
    });
    if (!wantsTo) return;
    // Saving goes back, and should land among the project's photos.
    router.navigate(photosTab(projectId).href);
    openNewPhotos(projectId);
  });

  useEffect(() => {
    if (toOffer) void offer(toOffer);
  }, [toOffer]);

  return null;
}
