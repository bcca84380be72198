import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { contentOf, type Content } from '@/estimates/content';
import { openEditing } from '@/estimates/editing';
import type { Line } from '@/estimates/line';
import { markWrite } from '@/estimates/markWrite';
import { pricedAsSaved, repriced } from '@/estimates/pricedLines';
import { BOOK, edited, startEstimating } from '../../support/estimates';
import type { SetUp, UserTurn } from '../play';

const figures = (lines) => lines.map(({ quantity, unit, rate }) => `${quantity} ${unit} × ${rate}`);

/** Quantities here are whole, so nothing is rounded. */
const sumOf = (lines: Line[]) =>
  lines.reduce((sum, { quantity, rate }) => sum.plus(Big(rate).times(quantity)), Big(0)).toFixed(2);

export const estimates: SetUp = async (team) => {
  const { project, editor, create, line, moveRates } = await startEstimating(team);
  const { id } = await create([line('F10'), line('E10')]);
  const projectId = project.id;

  async function chooseEstimate({ workspace: { records }, choose }: UserTurn) {
    const listed = choose(await records.list(estimateSummaryKind, projectId));
    return listed && records.get(estimateKind, projectId, listed.id);
  }

  return {
    writes: {
      async estimate(turn) {
        const { workspace, choose, serial, onceStored } = turn;
        const saved = await chooseEstimate(turn);
        if (!saved) return;
        const pricedOf = pricedAsSaved(saved);
        const copy = () => contentOf(saved).lines;
        const edit = choose<(lines: Line[]) => Line[]>([
          (lines) => lines.with(0, { ...lines[0], quantity: String(serial + 1) }),
          (lines) => lines.map((each) => repriced(each, pricedOf(each))),
          (lines) => [...lines, { ...lines[serial % lines.length], id: randomUUID() }],
          copy,
        ]);
        const target =
          edit === copy
            ? { projectId, estimateId: randomUUID() }
            : { projectId, estimateId: saved.id, saved };

        let shown: Pick<Content, 'name' | 'lines'>;
        onceStored(({ name, lines, total }) =>
          assert.deepEqual(
            [name, figures(lines), total],
            [shown.name, figures(shown.lines), sumOf(shown.lines)],
          ),
        );
        const editing = workspace.part(openEditing);
        await editing.change(
          target,
          ({ lines }) => (shown = { name: `Wall ${serial}`, lines: edit(lines) }),
        );
        await editing.save(target.estimateId);
      },

      async estimateMark(turn) {
        const saved = await chooseEstimate(turn);
        if (!saved) return;
        const change = turn.choose([
          { archived: !saved.archived },
          { status: 'sent', sentVersion: saved.serverVersion },
        ]);
        turn.onceStored((stored) => assert.deepEqual({ ...stored, ...change }, stored));
        await turn.submit(markWrite, 0, {
          estimateId: saved.id,
          name: `Mark ${turn.serial}`,
          change,
        });
      },
    },

    rivals: {
      async remeasure({ serial, choose }) {
        const now = await editor.get(`/estimates/${id}`);
        const lines = now.lines.with(0, { ...now.lines[0], quantity: String(serial + 1) });
        await editor.post('/estimates', edited(now, { lines, reprice: choose([false, true]) }));
      },
      moveBook: ({ serial }) =>
        moveRates([BOOK[0].with(3, `${70 + serial}.00`), BOOK[1].with(2, `${serial + 2} m3`)]),
    },
  };
};
