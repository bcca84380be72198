import type { Feature } from '../feature';
import { sweepStagedFiles } from './imports/stagedFiles';
import { initModels } from './models';
import { threadHandlers } from './pageSteps';
import { officeRouter } from './router';
import { forgetLapsedSessions } from './sessions';

export const office: Feature = {
  initModels,
  pages: officeRouter,
  threadHandlers,
  async upkeep({ settings }) {
    await forgetLapsedSessions();
    await sweepStagedFiles(settings);
  },
};
