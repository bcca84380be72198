import { projectKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { followProjectList } from './projectList';

export const projects: Area = { records: [{ kind: projectKind }], parts: [followProjectList] };
