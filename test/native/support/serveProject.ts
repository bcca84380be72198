import { addDocument, planPdf, ROOM_CORNERS, ROOM_SCALE } from '../../support/documents';
import { edited, startEstimating } from '../../support/estimates';
import { link } from '../../support/loadPath';
import { photoForm, plain } from '../../support/photos';
import { buyingOffice } from '../../support/procurement';
import { startTestServer } from '../../support/testServer';

// The real server cannot load under a phone's preset, so `startProjectServer` forks this file.
const server = await startTestServer();
process.once('disconnect', () => void server.close());

const team = await server.newProject();
const { approver, editor, project } = team;
const office = buyingOffice(team);
const { path } = office;

const calculation = await editor.post(`${path}/calculations`, {
  title: 'Beam B1',
  type: 'rc-beam',
});
await editor.post(`${path}/calculations`, {
  title: 'Column C1',
  type: 'steel-column',
  links: [link('nEd', calculation, 'vEd')],
});
const pack = await editor.post(`${path}/packs`, {
  title: 'Frame',
  issuedTo: 'Building control',
  purpose: 'For approval',
  revisions: [{ calculationId: calculation.id, number: 1 }],
});
await editor.post(`/calculations/${calculation.id}/revisions`, {
  inputs: { span: 6.5 },
  note: 'Measured on site',
  baseVersion: 1,
});

const { create, line } = await startEstimating(team);
const estimate = await create([line('F10', '2.25')]);
const markups = [{ label: 'Profit', kind: 'markup', percent: '10' }];
await approver.post('/estimates', edited(estimate, { markups }));

await office.importBill();
await office.quote('Ash', { A: '9', B: '140', C: '4' });
const { packageId } = await office.quote('Birch', { A: '10', B: '150' });

await approver.put(`${path}/budget`, { lines: [{ costCode: '200', name: 'Frame', budget: '80' }] });
await approver.post(`${path}/expenses`, { costCode: '200', description: 'Crane', amount: '100' });
const order = await approver.post(`${path}/purchase-orders`, {
  costCode: '300',
  supplierName: 'Ash',
  amount: '5',
});
await approver.post(`/purchase-orders/${order.id}/variations`, {
  description: 'Deeper footings',
  amount: '1',
});

const jpeg = await plain(64, 48).jpeg().toBuffer();
const photo = await approver.post(`${path}/attachments`, photoForm(jpeg));

const plan = await addDocument(editor, project.id, await planPdf(), { title: 'Ground floor' });
const sheet = `/documents/${plan.id}/pages/1`;
await editor.put(`${sheet}/scale`, ROOM_SCALE);
await editor.post(`${sheet}/measurements`, { kind: 'area', label: 'Slab', points: ROOM_CORNERS });

process.send!({
  url: server.url,
  tokens: approver.tokens,
  projectId: project.id,
  calculationId: calculation.id,
  packId: pack.id,
  estimateId: estimate.id,
  packageId,
  documentId: plan.id,
  photoId: photo.id,
});
