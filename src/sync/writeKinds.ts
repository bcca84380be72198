import { revisionWrite } from '@/calculations/revisionWrite';
import { estimateWrite } from '@/estimates/estimateWrite';
import { photoWrite } from '@/photos/photoWrite';
import { boqDecisionWrite } from '@/procurement/boqDecisionWrite';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import type { WriteKind } from './writeKind';

export const WRITE_KINDS: WriteKind[] = [
  // A kind that is missing here cannot be read back after a restart.
  revisionWrite,
  estimateWrite,
  boqDecisionWrite,
  quoteDecisionWrite,
  photoWrite,
];
