import { randomUUID } from 'node:crypto';
import type { User } from '@quoin/contract/accounts';
import { MAX_PHOTO_BYTES } from '@quoin/contract/attachments';
import { POSITION_HEADER } from '@quoin/contract/changes';
import { roleRefusal, ROLES, type Role } from '@quoin/contract/projects';
import { errorHandler } from '@quoin/server/http/errorHandler';
import { forbidden, notFound, unauthorised } from '@quoin/server/http/errors';
import { listen } from '@quoin/server/http/listen';
import { discardUpload, receiveUpload } from '@quoin/server/http/upload';
import { createLogger } from '@quoin/server/logger';
import express, { type Request, type Response } from 'express';
import { apiClient } from '../../dev/apiClient';
import { createFaults } from '../../dev/faults';
import { CREATING, HANDLERS, type Kind, type Visit } from './calls';
import { newProject, type ProjectRecords, type Seed } from './records';

/** The phone's data calls, answered from memory by the server's own rules. It needs no database. */
export async function startStandIn() {
  const usersByToken = new Map<string, User>();
  const repliesByKey = new Map<string, Awaited<ReturnType<typeof handle>>>();
  const projects: ProjectRecords[] = [];

  async function handle(name: string, user: User, { params, query, body, file }: Request) {
    const mine = projects.filter(({ roles }) => roles.has(user.id));
    let asked: { feed: ProjectRecords['feed']; needs: Role } | undefined;
    function find(kind: Kind, needs: Role = 'viewer', id = params.id) {
      for (const records of mine) {
        const record = [records[kind]].flat().find((it) => it.id === id);
        if (!record) continue;
        const refusal = roleRefusal(records.roles.get(user.id), needs);
        if (refusal) throw forbidden(refusal);
        asked = { feed: records.feed, needs };
        return { ...records, record };
      }
      throw notFound();
    }
    const reply = await HANDLERS[name]({ user, params, query, body, file, mine, find } as Visit);
    if (asked && asked.needs !== 'viewer') asked.feed.position++;
    return { reply, position: asked?.feed.position ?? 0 };
  }

  async function answer(name: string, request: Request, response: Response) {
    const user = usersByToken.get(request.get('Authorization')?.replace('Bearer ', ''));
    if (!user) throw unauthorised();
    try {
      if (request.is('multipart')) await receiveUpload(request, response, MAX_PHOTO_BYTES);
      const key = request.get('Idempotency-Key');
      const { reply, position } =
        repliesByKey.get(user.id + key) ?? (await handle(name, user, request));
      if (key) repliesByKey.set(user.id + key, structuredClone({ reply, position }));
      response.set(POSITION_HEADER, String(position));
      if (Buffer.isBuffer(reply)) response.type('pdf');
      response.status(CREATING.test(name) ? 201 : 200).send(reply);
    } finally {
      await discardUpload(request);
    }
  }

  const faults = createFaults();
  const app = express().use(faults.middleware, express.json());
  for (const name of Object.keys(HANDLERS)) {
    const [method, path] = name.split(' ');
    app[method.toLowerCase()](path, (request, response) => answer(name, request, response));
  }
  const listener = await listen(app.use(errorHandler(createLogger('error'))), 0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;

  function newUser(displayName: string) {
    const user = { id: randomUUID(), email: `${displayName}@firm.test`, displayName };
    const accessToken = randomUUID();
    usersByToken.set(accessToken, user);
    return apiClient(url, { user, accessToken, expiresIn: Infinity, refreshToken: '' });
  }

  return {
    url,
    faults,
    close: () => listener.close(0),

    /** A project with new people in it, as a test server gives. */
    newProject(seed: Seed) {
      const [viewer, editor, approver] = ROLES.map(newUser);
      const team = { viewer, editor, approver, outsider: newUser('outsider') };
      const records = newProject(seed, editor.user);
      for (const role of ROLES) records.roles.set(team[role].user.id, role);
      projects.push(records);
      return { project: records.project, ...team };
    },
  };
}
