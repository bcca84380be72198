import type { Category } from '@quoin/contract/attachments';
import type { Subject } from '@quoin/contract/evidence';
import { attachmentKind } from '@quoin/contract/records';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createTurns, ignore, singleFlight } from '@/lib/tasks';
import type { PhotoSource, PickedImage } from '@/services/device/camera';
import type { Workspace } from '@/sync/workspace';
import { isOfKind } from '@/sync/writeKind';
import { photoChangeWrite } from './changeWrite';
import { openImages } from './images';
import { originalName, shotOfName, unsentFolder, uploadName, type Shot } from './photoFiles';
import { photoWrite, type NewPhoto } from './photoWrite';
import { PREPARATION_PROBLEMS, prepareUpload } from './prepareUpload';
import { takenAtOf } from './takenAt';

const MAX_QUEUED_PHOTOS = 200;

/** The draft that names the project for which the picker is open. */
export const PICKING_FOR = 'photo-picker';

const MESSAGES = {
  queueFull: `This project already has ${MAX_QUEUED_PHOTOS} photos queued, which is the limit. This one is kept: save it once some have uploaded.`,
  storageFull: 'The phone’s storage is full. Free some space, then add the photo.',
  camera: 'The camera gave no photo. Check that it works and that the phone has free space.',
  library: 'That could not be read. Choose images only, and check that the phone has free space.',
};

/** A photo that is safe on the phone, and has yet to be captioned and queued. */
export interface WaitingPhoto extends Shot {
  /** Set once it is ready to upload. */
  uri?: string;
  problem?: string;
}

interface IntakeState {
  waiting: WaitingPhoto[];
  /** The project of photos that an earlier run left waiting, until the user has been told. */
  toOffer?: string;
}

type Picked = 'kept' | 'cancelled' | 'denied' | { problem: string };

export type Intake = ReturnType<typeof openIntake>;

/** Carries photos from the camera to the queue. Any unsent file that is not queued is waiting. */
export function openIntake(workspace: Workspace) {
  const { device, user, records, queue, drafts, clock } = workspace;
  const images = workspace.part(openImages);
  const { camera } = device;
  const folder = unsentFolder(device, user.id);
  const store = createStore<IntakeState>(() => ({ waiting: [] }));
  const inTurn = createTurns();
  let closed = false;

  const whileOpen = (task: () => Promise<void>) =>
    inTurn(async () => (closed ? undefined : task()));
  const queued = () => queue.store.getState().items.filter((item) => isOfKind(item, photoWrite));
  const isQueued = (id: string) => queued().some(({ payload }) => payload.id === id);
  const waitingIn = (projectId: string) =>
    store.getState().waiting.filter((photo) => photo.projectId === projectId);

  function change(edit: (waiting: WaitingPhoto[]) => WaitingPhoto[]) {
    store.setState(({ waiting }) => ({ waiting: edit(waiting) }));
  }
  const note = (id: string, facts: Partial<WaitingPhoto>) =>
    change((all) => all.map((photo) => (photo.id === id ? { ...photo, ...facts } : photo)));

  async function prepare(shot: Shot) {
    let problem = await prepareUpload(shot, folder, camera);
    if (problem === PREPARATION_PROBLEMS.noRoom) {
      await images.makeRoom();
      problem = await prepareUpload(shot, folder, camera);
    }
    note(shot.id, { problem, uri: problem ? undefined : await folder.uri(uploadName(shot)) });
  }

  function admit(shot: Shot) {
    change((all) => [...all, shot].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt)));
    whileOpen(() => prepare(shot)).catch(ignore);
  }

  async function keep(projectId: string, picked: PickedImage[]) {
    for (const [index, { uri, exif }] of picked.entries()) {
      // Images that state no time still keep the order that they were picked in.
      const takenAt = takenAtOf(exif, clock.now() + index);
      const shot = { projectId, id: device.ids.uuid(), takenAt };
      await folder.moveIn(uri, originalName(shot));
      admit(shot);
    }
    await drafts.remove(PICKING_FOR);
  }

  /** Like `collectFromPicker`, gives the project of the latest photo that it finds. */
  async function findLeftOver() {
    const found = (await folder.names()).flatMap((name) => shotOfName(name) ?? []);
    for (const shot of new Map(found.map((one) => [one.id, one])).values()) {
      if (isQueued(shot.id)) continue;
      const isUploaded = await records.get(attachmentKind, shot.projectId, shot.id);
      if (isUploaded) await folder.remove(uploadName(shot));
      else admit(shot);
    }
    return store.getState().waiting.at(-1)?.projectId;
  }

  async function collectFromPicker() {
    const projectId = await drafts.read(PICKING_FOR, z.string());
    const picked = projectId ? await camera.recover() : [];
    if (!projectId || picked.length === 0) return undefined;
    await keep(projectId, picked);
    return projectId;
  }

  const recover = singleFlight(async ({ isStarting = false } = {}) => {
    const leftOverIn = isStarting ? await findLeftOver().catch(ignore) : undefined;
    const toOffer = (await collectFromPicker().catch(ignore)) ?? leftOverIn;
    if (toOffer) store.setState({ toOffer });
  });
  // Android may also end only the app's window, and hand the photo over when that comes back.
  const stopRecovering = device.network.onForeground(() => void recover());

  async function pick(projectId: string, source: PhotoSource): Promise<Picked> {
    await recover();
    try {
      await drafts.write(PICKING_FOR, projectId);
    } catch {
      return { problem: MESSAGES.storageFull };
    }
    try {
      const picked = await camera.pick(source);
      if (picked === 'denied') return 'denied';
      if (picked.length === 0) return 'cancelled';
      await keep(projectId, picked);
      return 'kept';
    } catch {
      return { problem: MESSAGES[source] };
    }
  }

  /** Resolves as soon as the photo is stored, or with the reason that it is not. */
  async function enqueue(projectId: string, payload: NewPhoto, subject?: Subject) {
    const result = await queue.add(photoWrite, { projectId, baseVersion: 0, payload });
    if (result.status === 'notStored') return result.message;
    if (subject) {
      const linking = { id: payload.id, change: { link: [subject] } };
      await queue.add(photoChangeWrite, { projectId, baseVersion: 0, payload: linking });
    }
    return undefined;
  }

  async function add(
    projectId: string,
    category: Category,
    captions: Record<string, string>,
    subject?: Subject,
  ) {
    const photos = waitingIn(projectId).filter(({ id }) => id in captions);
    for (const photo of photos) if (!photo.uri) await prepare(photo);

    const added = new Set<string>();
    for (const { id, takenAt, uri } of waitingIn(projectId)) {
      const caption = captions[id]?.trim();
      if (!uri || caption === undefined) continue;
      const count = queued().filter((item) => item.projectId === projectId).length;
      const problem =
        count < MAX_QUEUED_PHOTOS
          ? await enqueue(projectId, { id, category, caption, takenAt }, subject)
          : MESSAGES.queueFull;
      if (problem) note(id, { problem });
      else added.add(id);
    }
    change((all) => all.filter(({ id }) => !added.has(id)));
    return waitingIn(projectId).length;
  }

  return {
    store,
    /** Resolves once all that an earlier run left behind is in the store. */
    recovered: recover({ isStarting: true }),
    markOffered: () => store.setState({ toOffer: undefined }),
    pick,

    /** Queues the photos that `captions` names, and gives how many stay waiting with a problem. */
    add: (...request: Parameters<typeof add>) => inTurn(() => add(...request)),

    discard: (shot: Shot) =>
      whileOpen(async () => {
        await folder.remove(uploadName(shot));
        await folder.remove(originalName(shot));
        change((all) => all.filter(({ id }) => id !== shot.id));
      }),

    async close() {
      closed = true;
      stopRecovering();
      await inTurn(async () => {});
    },
  };
}
