import { pageQuerySchema, pageSchema } from '@quoin/contract/common';
import { endpoint } from '@quoin/contract/endpoint';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { refusal } from './support/modelServer';
import { createSite, loginPage, only, type Link } from './support/site';

const things = (method, more = {}) => endpoint({ method, path: '/things', summary: '', ...more });
const LIST = things('get', { query: pageQuerySchema, reply: pageSchema(z.string()) });

async function apiWith(link: Link) {
  const site = await createSite();
  site.network.link = only(/things/, link);
  return { api: site.phone.workspace.api, clock: site.clock };
}

test('a list is read to its last page, with 20 s for each', async () => {
  const { api } = await apiWith(({ params: { cursor = '0' }, timeout }) => {
    const nextCursor = cursor === '2' ? null : String(Number(cursor) + 1);
    return { status: 200, data: { items: [`${cursor}:${timeout}`], nextCursor } };
  });
  assert.deepEqual(await api.list(LIST, {}), ['0:20000', '1:20000', '2:20000']);
});

test('a 200 of the wrong shape is no data, no file and no deletion', async () => {
  const { api } = await apiWith(loginPage());
  await assert.rejects(api.list(LIST, {}), { kind: 'fault' });
  await assert.rejects(api.download(things('get'), {}, 'pdf'), { kind: 'fault' });
  await assert.rejects(api.call(things('delete'), {}), { kind: 'fault' });
});

test('a download has 30 s, and must be of the type that was asked for', async () => {
  const { api } = await apiWith(({ timeout }) => ({
    status: 200,
    data: Buffer.from(`%PDF-${timeout}`),
  }));
  assert.equal(Buffer.from(await api.download(things('get'), {}, 'pdf')).toString(), '%PDF-30000');
  await assert.rejects(api.download(things('get'), {}, 'xlsx'), { kind: 'fault' });
});

test('a refused download gives the server’s message', async () => {
  const data = Buffer.from(JSON.stringify(refusal(404, 'No such revision.').data));
  const { api } = await apiWith(() => ({ status: 404, data }));
  await assert.rejects(api.download(things('get'), {}, 'pdf'), { message: 'No such revision.' });
});

test('an upload goes on while it moves, and is given up 20 s after it must have drained', async () => {
  let request;
  const { api, clock } = await apiWith((sent) => {
    request = sent;
    return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
  });
  const told: unknown[] = [];
  api
    .upload(things('post'), {}, { attach: async () => {}, onProgress: (share) => told.push(share) })
    .catch(({ kind }) => told.push(kind));

  for (const progress of [0.25, 0.5, 0.75]) {
    await clock.advance(19_000);
    request.onUploadProgress({ progress, loaded: progress * 200_000 });
  }
  await clock.advance(30_000 + 19_999);
  assert.deepEqual([request.timeout, told], [0, [0.25, 0.5, 0.75]]);
  await clock.advance(1);
  assert.equal(told.at(-1), 'unreachable');
});
