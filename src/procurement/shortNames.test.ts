import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shortNames } from './shortNames';

test('long names that start alike show where they differ, and others stay whole', () => {
  const firm = 'Northern Concrete Frames';
  assert.deepEqual(
    shortNames([`${firm} (Leeds) Ltd`, `${firm} (York) Ltd`, firm, 'Ash Paving', 'Ash Roads']),
    ['…(Leeds) Ltd', '…(York) Ltd', firm, 'Ash Paving', 'Ash Roads'],
  );
});
