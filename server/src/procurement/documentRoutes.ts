import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import * as endpoints from '@quoin/contract/endpoints/quotations';
import { documentTypeOf } from '@quoin/contract/quotations';
import { packageKind } from '@quoin/contract/records';
import { filePath } from '../files/disk';
import { keepFiles, releaseFiles, withNewFiles } from '../files/store';
import { notFound, refused, refusedField } from '../http/errors';
import { route } from '../http/route';
import type { UploadedFile } from '../http/upload';
import { logChange, logDeed } from '../log/notes';
import { member } from '../projects/access';
import { Quotation } from './models';
import { readPackage } from './packages';
import { lockPackageOf } from './packageVersions';
import { storeAlongside } from './scope';
import { wholePackage } from './sheets';

const STORED_AS = 'quotation';
const LONGEST_NAME = 200;

/** How a file of each type begins. */
const OPENINGS = { pdf: '%PDF-', xlsx: 'PK\x03\x04', jpg: '\xff\xd8\xff' };

async function requireDocument({ path, name }: UploadedFile) {
  const type = documentTypeOf(name);
  const opening = (await buffer(createReadStream(path, { end: 4 }))).toString('latin1');
  if (type && opening.startsWith(OPENINGS[type])) return;
  throw refusedField('file', 'The document must be a PDF, an Excel workbook (.xlsx) or a JPEG.');
}

export const putQuotationDocument = route(endpoints.putQuotationDocument, {
  access: member('approver', Quotation),
  async handle(call) {
    const { services, file, params } = call;
    await requireDocument(file);
    const name = [...file.name.replace(/\p{C}/gu, '')].slice(-LONGEST_NAME).join('');

    const attach = (key: string) =>
      storeAlongside(call, async (scope) => {
        const { transaction } = scope;
        const { held, quotation, winner } = await lockPackageOf(scope, params.id);
        if (!quotation) throw refused('That quotation has been withdrawn.');
        if (quotation.document && winner) {
          throw refused(`${held.name} is awarded, so its documents cannot be replaced.`);
        }
        if (quotation.document) await releaseFiles(services, quotation.document.key, transaction);
        await keepFiles(key, transaction);
        const document = { name, key, addedAt: new Date().toISOString() };
        await Quotation.update({ document }, { where: { id: params.id }, transaction });
        logChange(scope, packageKind, [held.id]);
        logDeed(scope, `attached the document from ${quotation.supplierName} for ${held.name}`);
        return readPackage(scope, held.id);
      });
    return withNewFiles(services, { [STORED_AS]: file }, attach).then(wholePackage(services));
  },
});

export const getQuotationDocument = route(endpoints.getQuotationDocument, {
  access: member('viewer', Quotation),
  async handle({ services, params }) {
    const { document } = await Quotation.findByPk(params.id, { raw: true, rejectOnEmpty: true });
    if (!document) throw notFound('That quotation has no document.');
    return { path: filePath(services.settings, document.key, STORED_AS), name: document.name };
  },
});
