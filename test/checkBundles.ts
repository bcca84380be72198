import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from '../dev/expoCli';
import { fromRoot } from '../dev/paths';

// Exports the phone bundles as a release would, and reads from their source maps what went in.
const SERVER_URL = 'https://quoin.example.com';
const folder = fromRoot('.cache/bundles');
const flags = ['-p', 'android', '-p', 'ios', '--source-maps', '--clear'];
// Hermes publishes no compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler) flags.push('--no-bytecode');
await runExpo(fromRoot(), ['export', ...flags, '--output-dir', folder], {
  EXPO_PUBLIC_SERVER_URL: SERVER_URL,
});

const HERMES_MAGIC = 'c61fbc03c103191f';
const read = (file: string) => readFile(join(folder, file), 'utf8');
const { fileMetadata } = JSON.parse(await read('metadata.json'));

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const bytes = await readFile(join(folder, bundle));
  if (hasCompiler) assert.equal(bytes.toString('hex', 0, 8), HERMES_MAGIC);
  // Bytecode holds its ASCII strings as they are.
  const code = bytes.toString('latin1');
  const { sources } = JSON.parse(await read(`${bundle}.map`));
  const files = sources.map((source) => source.replace(fromRoot(), '').replace(/^\//, ''));

  assert.ok(files.includes('src/Root.tsx'), 'The source map names files in an unexpected way.');
  assert.deepEqual(
    files.filter((file) => /^(dev|test|bench|server)\/|\.test\.tsx?$/.test(file)),
    [],
  );
  assert.ok(!code.includes('MaterialSymbols_'), 'An unused icon font is in the bundle.');
  assert.ok(code.includes(SERVER_URL), 'The server’s address is not in the bundle.');
  assert.ok(!/@quoin\.test|quoin-dev-/.test(code), 'A test login or dev setting is in the bundle.');

  const size = (bytes.length / 2 ** 20).toFixed(1);
  const fonts = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(
    `${platform}: ${size} MB of ${hasCompiler ? 'bytecode' : 'JavaScript, not compiled'}, ${fonts} fonts, ${files.length} files, none from dev/ or test/`,
  );
}
