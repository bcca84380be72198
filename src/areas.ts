import { assistant } from '@/assistant/area';
import { budget } from '@/budget/area';
import { calculations } from '@/calculations/area';
import { deeds } from '@/deeds/area';
import { documents } from '@/documents/area';
import { estimates } from '@/estimates/area';
import { marks } from '@/marks/area';
import { measuring } from '@/measuring/area';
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
  documents,
  marks,
  measuring,
  photos,
  deeds,
  assistant,
];
