import { after, describe, mock } from 'node:test';
import { pathToFileURL } from 'node:url';

/**
 * Runs test files in this process, each as a suite. A file is loaded only when the one before it has
 * ended, because loading it starts its server.
 */
export async function runFiles(files: [name: string, compiled: string][]) {
  for (const [name, compiled] of files) {
    const { TZ } = process.env;
    await new Promise((ended) => {
      describe(name, async () => {
        await import(pathToFileURL(compiled).href).catch((error) => {
          // It may have started a server that nothing will now close.
          console.error(name, error);
          process.exit(1);
        });
        after(ended);
      });
    });
    mock.reset();
    if (TZ) process.env.TZ = TZ;
    else delete process.env.TZ;
  }
}
