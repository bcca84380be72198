import { editListeners } from '../calculations/save';
import type { Feature } from '../feature';
import { modelBriefing, quickAnswer } from './fromRecords';
import { initModels } from './models';
import { settleProposals } from './proposals';
import * as routes from './routes';

editListeners.add(settleProposals);

export const assistant: Feature = {
  initModels,
  routes: Object.values(routes),
  movables: [quickAnswer, modelBriefing],
};
