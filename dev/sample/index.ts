import type { LocalServer } from '../localServer';
import { addCalculations } from './calculations';
import { foundFirm } from './firm';

export async function addSampleFirm(server: LocalServer) {
  const firm = await foundFirm(server);
  await addCalculations(firm);
  return firm;
}
