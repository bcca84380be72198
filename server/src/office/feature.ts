import type { Feature } from '../feature';
import { sweepStagedFiles } from './imports/stagedFiles';
import { initModels } from './models';
import { officeRouter } from './router';
import { forgetLapsedSessions } from './sessions';

export const office: Feature = {
  initModels,
  pages: officeRouter,
  async upkeep({ settings }) {
    await forgetLapsedSessions();
    await sweepStagedFiles(settings);
  },
};
