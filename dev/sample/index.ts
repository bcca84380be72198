import type { LocalServer } from '../localServer';
import { foundFirm } from './firm';

export async function addSampleFirm(server: LocalServer) {
  const firm = await foundFirm(server);
  return firm;
}
