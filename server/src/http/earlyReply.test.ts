import assert from 'node:assert/strict';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { earlyReply } from './earlyReply';

const LONG = 'x'.repeat(400_000);

test('a long reply is given before its writer has ended, and comes out whole', async () => {
  let carryOn = () => {};
  const reply = await earlyReply(async ({ add }) => {
    add(Buffer.from(LONG));
    await new Promise<void>((resolve) => (carryOn = resolve));
    add(Buffer.from('end'));
  });
  carryOn();
  assert.equal(await text(reply as Readable), `${LONG}end`);
});

test('a fault refuses a reply that has not started, and breaks off one that has', async () => {
  const failingAfter = (start: string) =>
    earlyReply(async ({ add }) => {
      add(Buffer.from(start));
      throw new Error('Gone');
    });
  await assert.rejects(failingAfter('x'), /Gone/);
  await assert.rejects(text((await failingAfter(LONG)) as Readable), /Gone/);
});
