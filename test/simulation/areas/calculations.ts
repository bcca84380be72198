import { inputChanges } from '@quoin/contract/calcChanges';
import { inputValues } from '@quoin/contract/calcInputs';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { postUpdate } from '@quoin/contract/endpoints/calculations';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { changeWrite } from '@/calculations/changeWrite';
import { readConflict } from '@/calculations/conflict';
import { editBetween, startAfter } from '@/calculations/edits';
import { nationalChoicesWrite } from '@/calculations/nationalChoicesWrite';
import { revisionWrite } from '@/calculations/revisionWrite';
import { signOffWrite } from '@/calculations/signOffWrite';
import { updateWrite } from '@/calculations/updateWrite';
import { isOfKind } from '@/sync/writeKind';
import type { SetUp, UserTurn } from '../play';

const TYPE = { type: 'rc-beam', typeName: 'Beam' };
const INPUTS = ['span', 'qk'];

export const calculations: SetUp = async ({ project, editor }) => {
  const path = `/projects/${project.id}`;
  const create = (title: string, more = {}) =>
    editor.post(`${path}/calculations`, { title, type: TYPE.type, ...more });
  const floor = (gk: number) => ({ rows: [{ label: 'Floor', gk, qk: 1.5, width: 3 }] });
  const loads = await create('Loads', { type: 'load-takedown', inputs: floor(4) });
  const links = [{ input: 'gk', calculationId: loads.id, resultKey: 'baseGk' }];
  const beams = [await create('B1'), await create('B2', { links })];

  async function revise(id: string, inputs: object) {
    const { currentRevision: baseVersion } = await editor.get(`/calculations/${id}`);
    await editor.post(`/calculations/${id}/revisions`, { inputs, note: 'Office', baseVersion });
  }

  await revise(loads.id, floor(3.5));

  async function chooseBeam({ workspace, choose }: UserTurn) {
    const held = await workspace.records.list(calculationKind, project.id);
    return choose(held.filter(({ type }) => type === TYPE.type));
  }

  /** By user, each value that a form or a conflict has put before them. No two turns set the same. */
  const shownTo = new Map<string, unknown[]>();

  function checkOverwritesOnlySeen({ workspace, onceStored }: UserTurn, shown: unknown[], changes) {
    const seen = [...(shownTo.get(workspace.user.id) ?? []), ...shown, ...Object.values(changes)];
    shownTo.set(workspace.user.id, seen);
    onceStored(async ({ calculationId, number, inputs }) => {
      const before = await editor.get(`/calculations/${calculationId}/revisions/${number - 1}`);
      assert.deepEqual(inputValues(inputs), { ...inputValues(before.inputs), ...changes });
      for (const { input, from } of inputChanges(before.inputs, inputs)) {
        assert.ok(seen.includes(from), `revision ${number} overwrote ${input.key} unseen`);
      }
    });
  }

  const editsOn = ({ phone }: UserTurn) =>
    phone.items.filter((item) => isOfKind(item, revisionWrite));

  return {
    writes: {
      async revision(turn) {
        const { workspace, choose, serial, submit } = turn;
        const { id, title } = (await chooseBeam(turn)) ?? {};
        const held = id && (await workspace.records.get(currentRevisionKind, project.id, id));
        if (!held) return;
        const edits = editsOn(turn).filter(({ payload }) => payload.calculationId === id);
        const { baseVersion, shown } = startAfter(held, edits);
        const changes = { [choose(INPUTS)]: 4 + serial / 20 };
        const edit = editBetween(shown, { ...shown, values: { ...shown.values, ...changes } });
        checkOverwritesOnlySeen(turn, Object.values(shown.values), edit.changes);
        await submit(revisionWrite, baseVersion, {
          calculationId: id,
          title,
          note: 'Site',
          ...edit,
        });
      },

      async resolution(turn) {
        const item = editsOn(turn).find(({ state }) => state === 'conflict');
        if (!item) return;
        const { latest, rows, merge } = readConflict(item, undefined);
        const side = turn.choose(['mine', 'theirs'] as const);
        const merged = merge(Object.fromEntries(rows.map(({ key }) => [key, side])));
        const theirs = rows.map((row) => row.theirs?.value);
        checkOverwritesOnlySeen(turn, theirs, merged.changes);
        const write = {
          ...item,
          baseVersion: latest.number,
          payload: { ...item.payload, ...merged },
        };
        await turn.workspace.queue.submit(revisionWrite, write, item.id);
      },

      newCalculation: ({ serial, submit }) =>
        submit(revisionWrite, 0, {
          ...{ calculationId: randomUUID(), title: `Beam ${serial}`, note: 'First issue' },
          ...{ base: {}, changes: {}, creates: TYPE },
        }),

      async calculationChange(turn) {
        const { id, title, archived } = (await chooseBeam(turn)) ?? {};
        const change = turn.choose([{ title: `Beam ${turn.serial}` }, { archived: !archived }]);
        if (id) await turn.submit(changeWrite, 0, { calculationId: id, title, change });
      },

      async signOff(turn) {
        const { workspace, choose, submit, onceStored } = turn;
        const { id, title } = (await chooseBeam(turn)) ?? {};
        const held = id && (await workspace.records.get(currentRevisionKind, project.id, id));
        if (!held || held.authorId === workspace.user.id) return;
        const { number, signOffs, results } = held;
        const action = choose(['accept', 'reject', 'ask', 'withdraw']);
        onceStored((signed) => assert.deepEqual(signed.results, results, 'signed unseen'));
        const step = { action, reason: 'See the span', seen: signOffs.length };
        await submit(signOffWrite, number, { calculationId: id, title, number, ...step });
      },

      async calculationUpdate({ workspace: { api }, submit }) {
        const note = 'Loads changed';
        const preview = { params: { id: project.id }, body: { dryRun: true } };
        const { basis } = await api.call(postUpdate, preview).catch(() => ({ basis: {} }));
        if (Object.keys(basis).length > 0) await submit(updateWrite, 0, { note, basis });
      },

      nationalChoices: ({ choose, submit }) =>
        submit(nationalChoicesWrite, 0, {
          projectId: project.id,
          nationalChoices: choose(['UK', 'recommended']),
        }),
    },

    rivals: {
      revise: ({ choose, serial }) =>
        revise(choose(beams).id, { [choose(INPUTS)]: 4 + serial / 20 }),
      addLoad: ({ serial }) => revise(loads.id, floor(4 + serial / 20)),
      addCalculation: ({ serial }) => create(`Lintel ${serial}`),
    },
  };
};
