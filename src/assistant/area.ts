import type { Area } from '@/sync/workspace';
import { followProposals } from './chat';

export const assistant: Area = {
  parts: [followProposals],
};
