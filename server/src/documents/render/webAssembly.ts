type Compiled = object;

interface Host {
  compile(bytes: Uint8Array): Promise<Compiled>;
  instantiate<Instance>(compiled: Compiled, imports: object): Promise<Instance>;
  RuntimeError: ErrorConstructor;
}

/** Node has it, but TypeScript describes it only together with a browser's globals. */
export const wasm = (globalThis as unknown as { WebAssembly: Host }).WebAssembly;
