import { asChosen } from '@quoin/contract/packRules';
import { calculationKind, packKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { issueWrite, withdrawalWrite } from '@/packs/writes';
import type { SetUp } from '../play';

const WORDS = { title: 'Frame', issuedTo: 'Building control', purpose: 'For approval' };

export const packs: SetUp = async ({ project, editor }) => {
  const path = `/projects/${project.id}`;
  const { items } = await editor.get(`${path}/calculations?limit=1`);
  await editor.post(`${path}/packs`, { ...WORDS, revisions: items.map(asChosen) });

  return {
    writes: {
      async pack({ workspace: { records }, choose, submit, onceStored }) {
        const calculation = choose(await records.list(calculationKind, project.id));
        if (!calculation) return;
        const seen = asChosen(calculation);
        const supersedes = choose(await records.list(packKind, project.id))?.id ?? null;
        onceStored(({ revisions: [{ number, warnings }] }) => {
          assert.equal(number, seen.number);
          for (const warning of warnings) assert.ok(seen.warnings.includes(warning), warning);
        });
        await submit(issueWrite, 0, { ...WORDS, id: randomUUID(), revisions: [seen], supersedes });
      },

      async packWithdrawal({ workspace: { records }, choose, submit }) {
        const { id, title, withdrawnAt } = choose(await records.list(packKind, project.id)) ?? {};
        if (id) await submit(withdrawalWrite, 0, { id, title, withdrawn: !withdrawnAt });
      },
    },
    rivals: {},
  };
};
