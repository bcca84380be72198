import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, transform, type Plugin } from 'esbuild';
import { fromRoot } from './paths';

/** It looks for the worker beside its own bundle. */
const SERVER_ENTRY = fromRoot('server/src/main.ts');

/** In a bundle, `import.meta` would tell of the bundle and not of the source file. */
const keepLocations: Plugin = {
  name: 'keep-locations',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (path === SERVER_ENTRY || !source.includes('import.meta')) return undefined;
      const { code } = await transform(source, {
        loader: 'ts',
        sourcefile: path,
        sourcemap: 'inline',
        define: {
          'import.meta.url': JSON.stringify(pathToFileURL(path)),
          'import.meta.dirname': JSON.stringify(dirname(path)),
        },
      });
      return { contents: code };
    }),
};

/**
 * Compiles each file as the release build does the server, and gives the results, which last until
 * this process ends. The server starts from one in under half the time that it takes through tsx.
 */
export async function compile(files: string[]) {
  // From here both the server's packages and the root's can be imported.
  const outdir = fromRoot('server/dist', `test-${randomUUID()}`);
  process.once('exit', () => rmSync(outdir, { recursive: true, force: true }));
  await build({
    absWorkingDir: fromRoot(),
    entryPoints: files,
    outbase: '.',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    alias: {
      '@quoin/contract': './contract/src',
      '@quoin/engine': './engine/src',
      '@quoin/server': './server/src',
    },
    sourcemap: true,
    sourcesContent: false,
    plugins: [keepLocations],
  });
  return files.map((file) => join(outdir, file.replace(/\.ts$/, '.js')));
}

/** Compiles it once, for this process and for all that it goes on to start. */
export async function compileServer() {
  const entries = ['server/src/main.ts', 'server/src/worker.ts'];
  const folder = (process.env.QUOIN_COMPILED_SERVER ??= dirname((await compile(entries))[0]!));
  return { main: join(folder, 'main.js'), worker: join(folder, 'worker.js') };
}
