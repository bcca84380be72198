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
  await assert.rejects(api.report(things('get'), {}, 'pdf'), { kind: 'fault' });
  await assert.rejects(api.call(things('delete'), {}), { kind: 'fault' });
});

test('a report has 30 s, and must be of the type that was asked for', async () => {
  const { api } = await apiWith(({ timeout }) => ({
    status: 200,
    data: Buffer.from(`%PDF-${timeout}`),
  }));
  assert.equal(Buffer.from(await api.report(things('get'), {}, 'pdf')).toString(), '%PDF-30000');
  await assert.rejects(api.report(things('get'), {}, 'xlsx'), { kind: 'fault' });
});

test('a refused report gives the server’s message', async () => {
  const data = Buffer.from(JSON.stringify(refusal(404, 'No such revision.').data));
  const { api } = await apiWith(() => ({ status: 404, data }));
  await assert.rejects(api.report(things('get'), {}, 'pdf'), { message: 'No such revision.' });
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
    request.onUploadProgress({ total: 200_000, loaded: progress * 200_000 });
  }
  await clock.advance(30_000 + 19_999);
  assert.deepEqual([request.timeout, told], [0, [0.25, 0.5, 0.75]]);
  await clock.advance(1);
  assert.equal(told.at(-1), 'unreachable');
});

test('a stored file comes for as long as it moves, and is given up 20 s after it stops', async () => {
  const { api, clock } = await apiWith(loginPage());
  let download;
  let failure;
  const save = (asked) => {
    download = asked;
    return new Promise((resolve) => asked.signal.addEventListener('abort', () => resolve('cut')));
  };
  api
    .downloadWith(save, { endpoint: things('get'), call: {}, type: 'jpg' })
    .catch(({ kind }) => (failure = kind));

  for (let block = 0; block < 10; block++) {
    await clock.advance(19_000);
    download.onProgress();
  }
  assert.equal(failure, undefined);
  await clock.advance(20_000);
  assert.equal(failure, 'unreachable');
});
