import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { openEditing } from '@/estimates/editing';
import { BOOK, edited, startEstimating } from '../../support/estimates';
import type { SetUp } from '../play';

export const estimates: SetUp = async (team) => {
  const { project, editor, create, line, moveRates } = await startEstimating(team);
  const { id } = await create([line('F10'), line('E10')]);

  return {
    writes: {
      async estimate({ workspace: { records, part }, choose, serial, onceStored }) {
        const listed = choose(await records.list(estimateSummaryKind, project.id));
        const saved = listed && (await records.get(estimateKind, project.id, listed.id));
        if (!saved) return;
        const editing = part(openEditing);
        const name = `Wall ${serial}`;
        onceStored((stored) => assert.equal(stored.name, name));
        await editing.change({ projectId: project.id, estimateId: saved.id, saved }, () => ({
          name,
        }));
        await editing.save(saved.id);
      },
    },

    rivals: {
      async remeasure({ serial }) {
        const now = await editor.get(`/estimates/${id}`);
        const lines = now.lines.with(0, { ...now.lines[0], quantity: String(serial + 1) });
        await editor.post('/estimates', edited(now, { lines }));
      },
      moveRate: ({ serial }) => moveRates([BOOK[0].with(3, `${70 + serial}.00`)]),
    },
  };
};
