import { getAwardReport } from '@quoin/contract/endpoints/quotations';
import { readLetterhead } from '../firm/firm';
import { route } from '../http/route';
import { member } from '../projects/access';
import { readProject } from '../projects/projects';
import { isLongPackage, readPackageTexts } from './linePages';
import { Award } from './models';
import { presentAward } from './packages';
import { awardPdf, awardWorkbook } from './tasks';

function reportRoute(format: keyof typeof getAwardReport, task: typeof awardPdf) {
  return route(getAwardReport[format], {
    access: member('viewer', Award),
    async handle({ services, params, signal, project: membership, moveToThread }) {
      const project = await readProject(membership);
      const stored = await Award.findByPk(params.id, { include: 'decider', rejectOnEmpty: true });
      const { record } = stored;
      if (isLongPackage(record)) moveToThread();
      const read = async () => {
        const texts = await readPackageTexts(services, record);
        return {
          firm: await readLetterhead(),
          project,
          award: presentAward(stored),
          record,
          texts,
        };
      };
      const bytes = await services.workers.run(task, read, signal);
      return { bytes, name: `${project.code} Award of ${record.name}.${format}` };
    },
  });
}

export const getAwardPdf = reportRoute('pdf', awardPdf);
export const getAwardWorkbook = reportRoute('xlsx', awardWorkbook);
