import { useProjects } from '@/projects/useProjects';
import { MissingRecord } from '../sync/MissingRecord';

export const PROJECTS = { label: 'Projects', href: '/' } as const;

/** Takes the place of any screen of a project that is not on the user's list. */
export function MissingProject() {
  return (
    <MissingRecord
      title="Project"
      back={PROJECTS}
      query={useProjects()}
      what="this project"
      absent={{
        icon: 'lock-closed-outline',
        title: 'Not one of your projects',
        message: 'Ask your administrator to add you to it.',
      }}
    />
  );
}
