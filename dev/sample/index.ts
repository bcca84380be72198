import type { LocalServer } from '../localServer';
import { addCalculations } from './calculations';
import { addCostBook } from './costBook';
import { foundFirm } from './firm';

export async function addSampleFirm(server: LocalServer) {
  const firm = await foundFirm(server);
  await addCostBook(firm);
  await addCalculations(firm);
  return firm;
}
