import { assistant } from './assistant/feature';
import { attachments } from './attachments/feature';
import { auth } from './auth/feature';
import { budget } from './budget/feature';
import { calculations } from './calculations/feature';
import { costs } from './costs/feature';
import { deeds } from './deeds/feature';
import { documents } from './documents/feature';
import { estimates } from './estimates/feature';
import type { Feature } from './feature';
import { feed } from './feed/feature';
import { firm } from './firm/feature';
import { fileStore } from './files/store';
import { forgetOldKeys } from './http/idempotency';
import { inbox } from './inbox/feature';
import { marks } from './marks/feature';
import { measuring } from './measuring/feature';
import { outbox } from './outbox';
import { office } from './office/feature';
import { packs } from './packs/feature';
import { procurement } from './procurement/feature';
import { projects } from './projects/feature';
import { removeAbandonedFiles } from './temporaryFiles';

export const features: Feature[] = [
  // Routes are tried in order, and most requests are for the feed's.
  feed,
  { upkeep: ({ db }) => forgetOldKeys(db) },
  outbox,
  fileStore,
  { upkeep: removeAbandonedFiles },
  auth,
  firm,
  projects,
  calculations,
  packs,
  costs,
  documents,
  measuring,
  estimates,
  procurement,
  budget,
  attachments,
  marks,
  deeds,
  inbox,
  assistant,
  office,
];
