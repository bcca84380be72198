import type { Area } from '@/sync/workspace';
import { storeBudget } from './records';

export const budget: Area = {
  lists: [storeBudget],
};
