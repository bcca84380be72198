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
  await addCostBook(firm);
  await addCalculations(firm);
  await addChecksUnderWay(firm);
  await addEstimates(firm);
  await addBudgets(firm, await addProcurement(firm));
  await addPhotos(firm);
  await addExtensionJob(firm, await addDocuments(firm));
  return firm;
}
