import { ROLES, type NewProject, type Project } from '@quoin/contract/projects';
import sharp from 'sharp';
import { fileForm } from '../apiClient';
import type { LocalServer } from '../localServer';
import { LOGINS } from './logins';

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300" viewBox="0 0 30 30">
  <rect width="30" height="30" rx="3" fill="#14453d"/>
  <path d="M7 7v16M7 15h15M15 23V8h9" fill="none" stroke="#f2e8cf" stroke-width="2.4"/>
</svg>`;

/** Creates the sample firm's people and projects through the API, as its office would. */
export async function foundFirm(server: LocalServer) {
  const admin = await server.signIn(LOGINS.admin.email);
  await admin.put('/firm', {
    name: 'Harlow & Finch Construction',
    address: '14 Fellmonger Street\nLeeds LS10 4ZZ',
    contact: '0113 496 0140\noffice@quoin.test',
  });
  const logo = await sharp(Buffer.from(LOGO)).png().toBuffer();
  await admin.put('/firm/logo', fileForm('logo.png', logo));

  async function openProject(values: NewProject) {
    const project: Project = await admin.post('/projects', values);
    const members = `/projects/${project.id}/members`;
    await admin.put(members, { ...LOGINS.admin, role: 'approver' });
    await Promise.all(ROLES.map((role) => admin.put(members, { ...LOGINS[role], role })));
    return project;
  }

  const currency = 'GBP';
  const projects = {
    /** Well under way, with something in every tab. */
    wharf: await openProject({ code: 'HF-2604', name: 'Tanners Wharf Apartments', currency }),
    school: await openProject({ code: 'HF-2611', name: 'Alder Road Primary School', currency }),
    pumping: await openProject({ code: 'HF-2617', name: 'Mill Lane Pumping Station', currency }),
    house: await openProject({ code: 'HF-2620', name: 'Larch Close Extension', currency }),
    /** Only just opened, so its tabs are empty. */
    depot: await openProject({ code: 'HF-2702', name: 'Ringsend Bus Depot', currency: 'EUR' }),
  };

  return {
    db: server.services.db,
    projects,
    admin,
    approver: await server.signIn(LOGINS.approver.email),
    editor: await server.signIn(LOGINS.editor.email),
    viewer: await server.signIn(LOGINS.viewer.email),
  };
}

export type SampleFirm = Awaited<ReturnType<typeof foundFirm>>;
