import { inputValues } from '@quoin/contract/calcInputs';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { revisionWrite } from '@/calculations/revisionWrite';
import type { SetUp } from '../play';

const LOADS = ['gk', 'qk'];

export const calculations: SetUp = async ({ project, editor }) => {
  const create = (title: string) =>
    editor.post(`/projects/${project.id}/calculations`, { title, type: 'rc-beam' });
  const beams = [await create('B1'), await create('B2')];

  return {
    writes: {
      async revision({ phone, workspace: { records }, choose, serial, submit, onceStored }) {
        const { id, title } = choose(await records.list(calculationKind, project.id)) ?? {};
        const seen = id && (await records.get(currentRevisionKind, project.id, id));
        if (!seen) return;
        const queued = phone.items.filter((item) => item.records.includes(id));
        const base = Object.assign(
          inputValues(seen.inputs),
          ...queued.map(({ payload }) => payload.changes),
        );
        const [input, value] = [choose(LOADS), 10 + serial / 8];
        onceStored(({ inputs }) => assert.equal(inputValues(inputs)[input], value));
        const edit = { base, changes: { [input]: value }, note: `Edit ${serial}` };
        await submit(revisionWrite, seen.number, { calculationId: id, title, ...edit });
      },
    },

    rivals: {
      async revise({ choose, serial }) {
        const path = `/calculations/${choose(beams).id}`;
        await editor.post(`${path}/revisions`, {
          inputs: { [choose(LOADS)]: 10 + serial / 8 },
          note: 'From the office',
          baseVersion: (await editor.get(path)).currentRevision,
        });
      },
      addCalculation: ({ serial }) => create(`Lintel ${serial}`),
    },
  };
};
