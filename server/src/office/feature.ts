import type { Feature } from '../feature';
import { sweepStagedFiles } from './imports/stagedFiles';
import { initModels } from './models';
import { showPage, takeForm } from './pageSteps';
import { officeRouter } from './router';
import { forgetLapsedSessions } from './sessions';

export const office: Feature = {
  initModels,
  pages: officeRouter,
  movables: [showPage, takeForm],
  async upkeep({ settings }) {
    await forgetLapsedSessions();
    await sweepStagedFiles(settings);
  },
};
