import type { LocalServer } from '../localServer';
import { addBudgets } from './budgets';
import { addCalculations } from './calculations';
import { addChecksUnderWay } from './checks';
import { addCostBook } from './costBook';
import { addDocuments } from './documents';
import { addEstimates } from './estimates';
import { addExtensionJob } from './extensionJob';
import { foundFirm } from './firm';
import { addPhotos } from './photos';
import { addProcurement } from './procurement';

export async function addSampleFirm(server: LocalServer) {
  const firm = await foundFirm(server);
  // Most of the time goes on the cost book, the drawings and the photos, each on other threads.
  const [floorId] = await Promise.all([
    addCalculations(firm)
      .then(() => addChecksUnderWay(firm))
      .then(() => addDocuments(firm)),
    addCostBook(firm).then(() => addEstimates(firm)),
    addProcurement(firm).then((winner) => addBudgets(firm, winner)),
    addPhotos(firm),
  ]);
  await addExtensionJob(firm, floorId);
  return firm;
}
