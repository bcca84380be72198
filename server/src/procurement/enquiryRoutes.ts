import { getEnquiry } from '@quoin/contract/endpoints/boq';
import { readUser } from '../auth/users';
import { readLetterhead } from '../firm/firm';
import { refused, refusedField } from '../http/errors';
import { route } from '../http/route';
import { member } from '../projects/access';
import { readProject } from '../projects/projects';
import { ASKED_FIELDS } from './enquiry/content';
import { Bill, BoqRow } from './models';
import { workOfBill } from './names';
import { MOST_ROWS_IN_PLACE } from './rows';
import { enquiryPdf, enquiryWorkbook } from './tasks';

const MOST_ROWS = 10_000;

function enquiryRoute(format: keyof typeof getEnquiry, task: typeof enquiryPdf) {
  return route(getEnquiry[format], {
    access: member('viewer', Bill),
    async handle({ services, params, query, user, signal, project: membership, moveToThread }) {
      const { section } = query;
      const bill = await Bill.findByPk(params.id, { raw: true, rejectOnEmpty: true });
      if (bill.withdrawn) throw refused(`${bill.name} has been withdrawn.`);
      const where = { billId: bill.id, removed: false, ...(section && { section }) };
      const count = await BoqRow.count({ where });
      if (count === 0) throw refusedField('section', `${bill.name} has no section ${section}.`);
      if (count > MOST_ROWS) {
        throw refusedField(
          'section',
          `An enquiry can have at most ${MOST_ROWS} rows. Ask for one section.`,
        );
      }
      if (count > MOST_ROWS_IN_PLACE) moveToThread();

      const project = await readProject(membership);
      const name = section ?? workOfBill(bill);
      const { displayName, email } = await readUser(user.id);
      const read = async () => ({
        ...{ ...query, project, name, sender: { displayName, email } },
        firm: await readLetterhead(),
        rows: await BoqRow.findAll({
          attributes: [...ASKED_FIELDS],
          where,
          order: ['position'],
          raw: true,
        }),
      });
      const bytes = await services.workers.run(task, read, signal);
      return { bytes, name: `Enquiry ${project.code} ${name}.${format}` };
    },
  });
}

export const getEnquiryPdf = enquiryRoute('pdf', enquiryPdf);
export const getEnquiryWorkbook = enquiryRoute('xlsx', enquiryWorkbook);
