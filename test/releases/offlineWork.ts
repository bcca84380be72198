import axios from 'axios';
import { openKeeper } from '@/documents/keeper';
import { ALL_CURRENT } from '@/documents/wishes';
import { openEditing } from '@/estimates/editing';
import { openIntake } from '@/photos/intake';
import { projectsQuery } from '@/sync/storedQuery';
import { createFakeClock } from '../core/support/fakeClock';
import { createPhone, until, type Phone } from '../core/support/phone';
import { createNetwork, noSignal, type Link } from '../core/support/site';
import { SET_UPS } from '../simulation/areas';
import { SMALL_JPEG, type Furnished } from '../support/calls/furnish';
import { finishJobs } from '../support/jobs';
import { photoForm } from '../support/photos';
import { planSiteWork } from '../support/siteWork';
import { draftsOf } from './drafts';

/** An update of linked calculations starts from the server's preview. */
const onlyPreviews: Link = (request, deliver) =>
  /"dryRun":true/.test(request.data) ? deliver() : noSignal(request, deliver);

/** A write takes its first options, but these take the photo that has already been sent. */
const CHOICES = { attachmentChange: [-1], attachmentDeletion: [1, -1] };

/** The simulation has a way to make every kind of write. These work in a project of their own. */
async function planEveryWrite({ server, approver }: Furnished, phone: Phone) {
  const team = await server.newProject({ name: 'Mill Lane Depot' });
  const projectId = team.project.id;
  await team.admin.put(`/projects/${projectId}/members`, { ...approver.user, role: 'approver' });
  await approver.post(`/projects/${projectId}/attachments`, photoForm(SMALL_JPEG));
  // A revision is signed before it is overtaken.
  const ways = { signOff: undefined };
  for (const setUp of SET_UPS) Object.assign(ways, (await setUp(team)).writes);
  await finishJobs(server);

  const { workspace } = phone;
  const submit = (kind, baseVersion: number, payload: object) =>
    workspace.queue.add(kind, { projectId, baseVersion, payload });
  const turnOf = (serial: number, [...choices]: number[] = []) => ({
    ...{ phone, workspace, serial, submit },
    choose: (options) => options.at(choices.shift() ?? 0),
    onceStored() {},
  });
  const writes = Object.entries(ways).map(
    ([name, write], serial) =>
      () =>
        write(turnOf(serial, CHOICES[name])),
  );
  return { projectId, writes };
}

async function leaveHalfDone({ project, estimate }: Furnished, phone: Phone, marks: object) {
  const { workspace } = phone;
  const target = { projectId: project.id, estimateId: estimate.id, saved: estimate };
  await workspace.part(openEditing).change(target, () => ({ name: 'Boundary wall, half typed' }));
  phone.camera.pick = async () => [{ uri: phone.disk.temporary(SMALL_JPEG) }];
  await workspace.part(openIntake).pick(project.id, 'camera');
  for (const [name, schema, example] of Object.values(draftsOf(marks)).flat()) {
    await workspace.drafts.write(name, schema.parse(example));
  }
}

/** A phone stores two projects, loses its signal, and makes every kind of write and of draft. */
export async function workOffline(site: Furnished) {
  const network = createNetwork(axios.getAdapter('http'));
  const phone = createPhone({
    serverUrl: site.server.url,
    adapter: network.adapter,
    clock: createFakeClock(),
  });
  await phone.holdSession(site.approver.tokens);
  await phone.start();
  const { cache, feed, files, part } = phone.workspace;
  const { writes, marks } = await planSiteWork(site, phone);
  const other = await planEveryWrite(site, phone);
  await cache.load(projectsQuery);
  for (const projectId of [marks.projectId, other.projectId]) await feed.catchUp(projectId);
  await until(files.store, (projects) => projects[marks.projectId]?.missing === 0);
  await part(openKeeper).keep(marks.projectId, ALL_CURRENT);
  await part(openKeeper).resume(marks.projectId);

  network.link = onlyPreviews;
  await phone.core.connection.probe();
  for (const write of [...Object.values(writes), ...other.writes]) await write();
  await leaveHalfDone(site, phone, marks);
  await phone.start();
  return { phone, marks };
}
