import { assistant } from '@/assistant/area';
import { budget } from '@/budget/area';
import { calculations } from '@/calculations/area';
import { estimates } from '@/estimates/area';
import { packs } from '@/packs/area';
import { photos } from '@/photos/area';
import { procurement } from '@/procurement/area';
import { projects } from '@/projects/area';
import type { Area } from '@/sync/workspace';

export const AREAS: Area[] = [
  projects,
  calculations,
  packs,
  estimates,
  procurement,
  budget,
  photos,
  assistant,
];
