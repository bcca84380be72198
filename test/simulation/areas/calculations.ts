import { inputValues } from '@quoin/contract/calcInputs';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { postUpdate } from '@quoin/contract/endpoints/calculations';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { changeWrite } from '@/calculations/changeWrite';
import { editBetween, startAfter } from '@/calculations/edits';
import { nationalChoicesWrite } from '@/calculations/nationalChoicesWrite';
import { revisionWrite } from '@/calculations/revisionWrite';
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

  return {
    writes: {
      async revision(turn) {
        const { phone, workspace, choose, serial, submit, onceStored } = turn;
        const { id, title } = (await chooseBeam(turn)) ?? {};
        const seen = id && (await workspace.records.get(currentRevisionKind, project.id, id));
        if (!seen) return;
        const edits = phone.items
          .filter((item) => isOfKind(item, revisionWrite))
          .filter(({ payload }) => payload.calculationId === id);
        const { baseVersion, shown } = startAfter(seen, edits);
        const [input, value] = [choose(INPUTS), 4 + serial / 20];
        const edit = editBetween(shown, { ...shown, values: { ...shown.values, [input]: value } });
        onceStored(({ inputs }) => assert.equal(inputValues(inputs)[input], value));
        await submit(revisionWrite, baseVersion, {
          calculationId: id,
          title,
          note: 'Site',
          ...edit,
        });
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
