import { tsImport } from 'tsx/esm/api';

export default async function compileProjectServer() {
  const { compile, compileServer } = await tsImport('../../../dev/compile.ts', import.meta.url);
  await compileServer();
  [process.env.QUOIN_PROJECT_SERVER] = await compile(['test/native/support/serveProject.ts']);
}
