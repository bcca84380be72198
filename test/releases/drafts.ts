import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { chatDraftName, chatDraftSchema } from '@/assistant/draft';
import { draftSchema, editDraftName, newDraftName } from '@/calculations/drafts';
import { traceDraftName, traceSchema } from '@/measuring/traces';
import { packDraftName, packDraftSchema } from '@/packs/draft';
import { lastLookName, lastLookSchema } from '@/deeds/lastLook';
import { photoDetailsName, photoDetailsSchema } from '@/photos/detailsDraft';
import { PICKING_FOR } from '@/photos/intake';
import { OVERLOADED } from '../support/calls/furnish';
import { ROOM_SCALE } from '../support/documents';

const { from, to } = ROOM_SCALE;

const typedOn = (calculationId: string, baseVersion: number) => ({
  kept: {
    calculationId,
    start: { baseVersion, shown: { values: OVERLOADED, links: [] } },
    form: { typed: { title: 'Lintel', gk: '24,', note: 'Half typ' }, links: [] },
  },
});

/** By the file that keeps them, each kind of draft: its name, its schema and an example. */
export const draftsOf = ({ projectId = '', calculationId = '' }) => ({
  'components/assistant/useAsking.ts': [
    [
      chatDraftName({ projectId, calculationId }),
      chatDraftSchema,
      { typed: 'And the sh', asked: [{ id: randomUUID(), text: 'Why?', waitingEdits: 1 }] },
    ],
  ],
  'components/calculations/form/Editor.tsx': [
    [editDraftName(projectId, calculationId), draftSchema, typedOn(calculationId, 1)],
    [newDraftName(projectId, 'rc-beam'), draftSchema, typedOn(randomUUID(), 0)],
  ],
  'components/packs/IssueScreen.tsx': [
    [
      packDraftName(projectId),
      packDraftSchema,
      {
        id: randomUUID(),
        typed: {
          title: 'Frame',
          issuedTo: 'Building Con',
          purpose: '',
          withPhotos: false,
          order: [calculationId],
        },
      },
    ],
  ],
  'components/measuring/useTrace.ts': [
    [
      traceDraftName({ projectId, documentId: 'plan', page: 1 }),
      traceSchema,
      {
        gauge: 'length',
        points: [from],
        adjusts: { id: randomUUID(), label: 'Wall', points: [from, to], version: 1 },
      },
    ],
  ],
  'components/photos/NewPhotosScreen.tsx': [
    [
      photoDetailsName(projectId),
      photoDetailsSchema,
      { category: 'progress', captions: { [randomUUID()]: 'Drain r' } },
    ],
  ],
  'deeds/useNews.ts': [[lastLookName(projectId), lastLookSchema, 3]],
  // An estimate's draft is made and read through the core.
  'estimates/editing.ts': [],
  'photos/intake.ts': [[PICKING_FOR, z.string(), projectId]],
});
