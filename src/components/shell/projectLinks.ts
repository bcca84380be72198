import type { Href } from 'expo-router';
import type { IconName } from '../Icon';

interface ProjectLink {
  label: string;
  icon: IconName;
  link: (projectId: string) => Href;
}

/** The screens that More leads to, under its tabs. */
export const PROJECT_LINKS: ProjectLink[] = [
  { label: 'Settings', icon: 'settings-outline', link: () => '/settings' },
];
