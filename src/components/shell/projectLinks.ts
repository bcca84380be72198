import type { Href } from 'expo-router';
import { packsLink } from '@/packs/links';
import type { IconName } from '../Icon';

interface ProjectLink {
  label: string;
  icon: IconName;
  link: (projectId: string) => Href;
}

/** The screens that More leads to, under its tabs. */
export const PROJECT_LINKS: ProjectLink[] = [
  { label: 'Packs', icon: 'paper-plane-outline', link: packsLink },
  { label: 'Settings', icon: 'settings-outline', link: () => '/settings' },
];
