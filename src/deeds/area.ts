import { deedKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';

export const deeds: Area = { records: [{ kind: deedKind }] };
