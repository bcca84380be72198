import { documentKind, markKind, measurementKind, scaleKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { documentChangeWrite } from '@/documents/changeWrite';
import { documentWrite } from '@/documents/documentWrite';
import { openDocumentIntake } from '@/documents/intake';
import { firstNaming } from '@/documents/naming';
import { shownMarks } from '@/marks/shownMarks';
import { erasureWrite, markWrite } from '@/marks/writes';
import { takeOffOf } from '@/measuring/takeOff';
import { measurementDeletionWrite, measurementWrite, scaleWrite } from '@/measuring/writes';
import { JPEG } from '../../core/support/photographer';
import { addDocument } from '../../support/documents';
import type { SetUp, UserTurn } from '../play';

const [from, to] = [
  [0, 0],
  [40, 0],
];
const lineOf = (serial: number) => [from, [1 + serial / 100, 20]];

export const drawings: SetUp = async ({ project, editor, approver }) => {
  const { id: documentId } = await addDocument(editor, project.id, JPEG, { name: 'Plan.jpg' });
  const on = { documentId, page: 1 };
  const path = `/documents/${documentId}/pages/1`;
  await editor.put(`${path}/scale`, { from, to, metres: 4 });
  const { id: wallId } = await editor.post(`${path}/measurements`, {
    kind: 'length',
    points: [from, to],
  });

  async function shownTakeOff({ phone, workspace: { records } }: UserTurn) {
    const scales = await records.list(scaleKind, project.id);
    const measurements = await records.list(measurementKind, project.id);
    return takeOffOf({ scales, measurements }, phone.items);
  }

  return {
    writes: {
      async document({ phone, workspace, serial, submit }) {
        const uri = phone.disk.temporary(new TextEncoder().encode(`Notes ${serial}`));
        phone.picked = [{ uri, name: 'Notes.txt' }];
        const { chosen } = await workspace.part(openDocumentIntake).pick({ multiple: false });
        for (const file of chosen) {
          await submit(documentWrite, 0, {
            ...file,
            ...firstNaming(file.fileName),
            supersedes: null,
          });
        }
      },

      async documentChange({ workspace, choose, serial, submit }) {
        const document = choose(await workspace.records.list(documentKind, project.id));
        const change = { title: `Plan ${serial}` };
        if (document) await submit(documentChangeWrite, 0, { id: document.id, change });
      },

      mark: ({ serial, submit }) =>
        submit(markWrite, 0, { id: randomUUID(), on, kind: 'arrow', points: lineOf(serial) }),

      async markDeletion({ phone, workspace: { records, user }, choose, submit }) {
        const shown = shownMarks(
          on,
          await records.list(markKind, project.id),
          phone.items,
          user.id,
        );
        const drawn = { id: randomUUID(), on, kind: 'box', points: [from, to] };
        const mark = choose(shown.filter(({ authorId }) => authorId === user.id));
        if (!mark) await submit(markWrite, 0, drawn);
        await submit(erasureWrite, 0, mark ?? drawn);
      },

      async scale(turn) {
        const [shown] = (await shownTakeOff(turn)).scales.values();
        const metres = 5 + turn.serial;
        turn.onceStored((scale) => assert.equal(scale.metres, metres));
        await turn.submit(scaleWrite, shown?.version ?? 0, { ...on, from, to, metres });
      },

      async measurement(turn) {
        const fresh = { ...on, id: randomUUID(), kind: 'length', label: '', version: 0 };
        const shown = turn.choose([...(await shownTakeOff(turn)).measurements, fresh])!;
        await turn.submit(measurementWrite, shown.version, {
          ...shown,
          points: lineOf(turn.serial),
        });
      },

      async measurementDeletion(turn) {
        const shown = turn.choose((await shownTakeOff(turn)).measurements);
        if (shown) await turn.submit(measurementDeletionWrite, 0, shown);
      },
    },

    rivals: {
      setScale: ({ serial }) => approver.put(`${path}/scale`, { from, to, metres: 5 + serial }),
      moveWall: ({ serial }) =>
        approver.post(`${path}/measurements`, {
          id: wallId,
          kind: 'length',
          points: lineOf(serial),
        }),
    },
  };
};
