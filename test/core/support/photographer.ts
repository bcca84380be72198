import { openIntake } from '@/photos/intake';
import { grain } from '../../support/photos';
import type { TestServer } from '../../support/testServer';
import { createFakeClock } from './fakeClock';
import { createPhone, until } from './phone';

export const JPEG = new Uint8Array(await grain(64, 48).jpeg().toBuffer());

/** An editor of a new project on the real server, with the app running on a phone in memory. */
export async function newPhotographer(server: TestServer) {
  server.faults.set();
  const team = await server.newProject();
  const phone = createPhone({ serverUrl: server.url, clock: createFakeClock() });
  await phone.holdSession(team.editor.tokens);

  const site = {
    ...team,
    phone,
    waiting: () => phone.workspace.part(openIntake).store.getState().waiting,
    drained: () => until(phone.workspace.queue.store, (queue) => !queue.items[0] && !queue.sending),
    onServer: async () => (await team.admin.get(`/projects/${team.project.id}/attachments`)).items,

    async restart() {
      await phone.start();
      await phone.workspace.part(openIntake).recovered;
    },

    async setOffline(isOffline: boolean) {
      server.faults.set(...(isOffline ? [{ kind: 'offline' } as const] : []));
      await phone.core.connection.probe();
    },

    take(files = [JPEG], projectId = team.project.id) {
      phone.camera.pick = async () => files.map((file) => ({ uri: phone.disk.temporary(file) }));
      return phone.workspace.part(openIntake).pick(projectId, 'camera');
    },

    /** Captions and queues all that is waiting, and gives how many stay. */
    save(projectId = team.project.id) {
      const captions = Object.fromEntries(site.waiting().map(({ id }) => [id, ' Pad F3 ']));
      return phone.workspace.part(openIntake).add(projectId, 'progress', captions);
    },
  };
  await site.restart();
  return site;
}
