import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '@quoin/contract/projects';
import { User } from '@quoin/server/auth/models';
import { Membership } from '@quoin/server/projects/models';
import { dropDatabase } from '../../dev/database';
import { startLocalServer } from '../../dev/localServer';

export const ADMIN_EMAIL = 'admin@firm.test';

export const unique = () => randomBytes(4).toString('hex');

/** The real server in this process, on a new database that `close` drops. One for each process. */
export async function startTestServer(
  options: Partial<Parameters<typeof startLocalServer>[0]> = {},
) {
  const { database = `quoin_test_${unique()}` } = options;
  const mediaDir = await mkdtemp(join(tmpdir(), 'quoin-media-'));
  const server = await startLocalServer({
    ...options,
    database,
    env: {
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIR: mediaDir,
      ADMIN_EMAILS: ADMIN_EMAIL,
      ...options.env,
    },
  });

  async function addMember(projectId: string, role: Role, displayName: string) {
    const user = await User.create({ email: `${role}-${unique()}@firm.test`, displayName });
    await Membership.create({ projectId, userId: user.id, role });
    return server.signIn(user.email);
  }

  return {
    ...server,
    addMember,

    /** A project with new people in it, so that tests on one server never meet. */
    async newProject(values = {}) {
      const admin = await server.signIn(ADMIN_EMAIL);
      const project = await admin.post('/projects', {
        code: `P-${unique()}`,
        name: 'Canal Street Offices',
        currency: 'GBP',
        ...values,
      });
      return {
        project,
        admin,
        approver: await addMember(project.id, 'approver', 'Amara Okafor'),
        editor: await addMember(project.id, 'editor', 'Erik Lindqvist'),
        viewer: await addMember(project.id, 'viewer', 'Vera Novak'),
        outsider: await server.signIn(`outsider-${unique()}@firm.test`),
      };
    },

    async close() {
      await server.close();
      await dropDatabase(database);
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Team = Awaited<ReturnType<TestServer['newProject']>>;
