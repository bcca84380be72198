import { storeBoq } from './boq';
import { storeBudget } from './budget';
import type { OfflineList } from './cache/offlinePacks';
import { storeCalculations } from './calculations';
import { storeEstimates } from './estimates';
import { storePackages } from './packages';
import { storePhotos } from './photos';

/** What opening a project stores in the background: a line a feature. */
export const OFFLINE_LISTS: OfflineList[] = [
  // In the order of the project's tabs.
  storeCalculations,
  storeEstimates,
  storeBoq,
  storePackages,
  storeBudget,
  storePhotos,
];
