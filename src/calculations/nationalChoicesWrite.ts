import { nationalChoicesRequestSchema } from '@quoin/contract/calculations';
import { putNationalChoices } from '@quoin/contract/endpoints/calculations';
import type { Project } from '@quoin/contract/projects';
import { projectKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { calculationTypesLink } from './links';

export const NATIONAL_LABELS = { UK: 'UK national annexes', recommended: 'Recommended values' };

const payload = nationalChoicesRequestSchema.extend({ projectId: z.string() });

export const nationalChoicesWrite: WriteKind<z.infer<typeof payload>, Project> = {
  name: 'nationalChoices',
  payload,
  records: ({ projectId }) => [projectId],
  send: ({ payload: { projectId: id, ...body } }, { call }) =>
    call(putNationalChoices, { params: { id }, body }),
  changes: (project) => [put(projectKind, project.id, project)],
  describe: ({ nationalChoices }) => ({
    title: 'National choices',
    detail: NATIONAL_LABELS[nationalChoices],
  }),
  route: ({ projectId }) => calculationTypesLink(projectId),
};
