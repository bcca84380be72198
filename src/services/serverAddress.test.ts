import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverAddress } from './serverAddress';

test('an address loses its final slash, and anything else is refused by the setting’s name', () => {
  assert.equal(serverAddress('URL', ' https://firm.example/quoin/ '), 'https://firm.example/quoin');
  for (const value of [undefined, '', 'firm.example', 'https://', 'https://firm.example?a=1']) {
    assert.throws(() => serverAddress('URL', value), /^Error: URL must be/);
  }
});
