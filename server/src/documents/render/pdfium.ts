import { readSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { refused } from '../../apiError';
import { wasm } from './webAssembly';

export type Pdfium = WrappedPdfiumModule;

/** An open PDF. Like every number that PDFium gives for an object, `document` is an address. */
export interface Pdf {
  lib: Pdfium;
  document: number;
}

/** A thread's cap on its heap does not reach WebAssembly's memory. */
const MAX_MEMORY_MB = 512;
/** PDFium's codes for a missing password, and for a kind of protection that it does not know. */
const LOCKED_ERRORS = [4, 5];

export const DAMAGED_PDF =
  'This PDF is damaged or cut short. Save or export it again, and add that.';
const LOCKED_PDF = 'This PDF is locked with a password. Save a copy without one, and add that.';
const TOO_HEAVY = `This PDF needs more than the ${MAX_MEMORY_MB} MB of memory allowed for a page. Export it with smaller images.`;

const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
const compiled = await wasm.compile(await readFile(wasmPath));

async function start(onOutOfMemory: () => void) {
  const lib = await init({
    print() {},
    printErr() {},
    instantiateWasm(imports, receive) {
      const grow = imports.env!.emscripten_resize_heap as (bytes: number) => boolean;
      const env = {
        ...imports.env,
        emscripten_resize_heap: (bytes: number) =>
          bytes >>> 0 > MAX_MEMORY_MB * 2 ** 20 ? onOutOfMemory() : grow(bytes),
      };
      void wasm
        .instantiate<Parameters<typeof receive>[0]>(compiled, { ...imports, env })
        .then(receive);
      return {};
    },
  });
  lib.PDFiumExt_Init();
  return lib;
}

/**
 * Each piece of work has a PDFium of its own, which takes 10 ms to start. So nothing in it need be
 * freed, and no file can harm the next.
 */
export async function withPdfium<Result>(work: (lib: Pdfium) => Result | Promise<Result>) {
  // Merely denied more memory, PDFium would draw the page and leave an image out.
  const lib = await start(() => {
    throw refused(TOO_HEAVY);
  });
  try {
    return await work(lib);
  } catch (error) {
    throw error instanceof wasm.RuntimeError ? refused(DAMAGED_PDF) : error;
  }
}

export const allocate = ({ pdfium }: Pdfium, bytes: number) => pdfium.wasmExports.malloc(bytes);

/** Good only until PDFium is next called, which may move its memory. */
export const bytesAt = ({ pdfium }: Pdfium, address: number, length: number) =>
  pdfium.HEAPU8.subarray(address, address + length);

function struct(lib: Pdfium, ...fields: number[]) {
  const address = allocate(lib, 4 * fields.length);
  fields.forEach((field, index) => lib.pdfium.setValue(address + 4 * index, field, 'i32'));
  return address;
}

/** Gives the two numbers that `call` writes to the addresses that it is handed. */
export function readPair(lib: Pdfium, call: (first: number, second: number) => unknown) {
  const address = struct(lib, 0, 0, 0, 0);
  call(address, address + 8);
  const read = (at: number): number => lib.pdfium.getValue(at, 'double');
  return [read(address), read(address + 8)] as const;
}

function opened(lib: Pdfium, document: number): Pdf {
  if (document) return { lib, document };
  throw refused(LOCKED_ERRORS.includes(lib.FPDF_GetLastError()) ? LOCKED_PDF : DAMAGED_PDF);
}

export function openBytes(lib: Pdfium, bytes: Uint8Array) {
  const address = allocate(lib, bytes.length);
  bytesAt(lib, address, bytes.length).set(bytes);
  return opened(lib, lib.FPDF_LoadMemDocument(address, bytes.length, ''));
}

/** Only the parts of the file that `work` needs are read. */
export async function withPdfFile<Result>(
  path: string,
  work: (pdf: Pdf) => Result | Promise<Result>,
) {
  const file = await open(path);
  return withPdfium(async (lib) => {
    const readBlock = (_owner: number, position: number, address: number, length: number) =>
      Number(readSync(file.fd, bytesAt(lib, address, length), { position }) === length);
    const { size } = await file.stat();
    const access = struct(lib, size, lib.pdfium.addFunction(readBlock, 'iiiii'), 0);
    return work(opened(lib, lib.FPDF_LoadCustomDocument(access, '')));
  }).finally(() => file.close());
}

export function loadPage({ lib, document }: Pdf, page: number) {
  const loaded = lib.FPDF_LoadPage(document, page - 1);
  if (!loaded) throw refused(DAMAGED_PDF);
  return loaded;
}

/** A new PDF of one page. */
export function copyPage({ lib, document }: Pdf, page: number): Pdf {
  const copy = lib.FPDF_CreateNewDocument();
  lib.FPDF_ImportPages(copy, document, String(page), 0);
  return { lib, document: copy };
}

/** The PDF as a file, or its beginning. */
export function savePdf({ lib, document }: Pdf, enoughBytes = Infinity) {
  const blocks: Uint8Array[] = [];
  let written = 0;
  function writeBlock(_owner: number, address: number, length: number) {
    if (written < enoughBytes) blocks.push(bytesAt(lib, address, length).slice());
    written += length;
    return Number(written < enoughBytes);
  }
  lib.FPDF_SaveAsCopy(document, struct(lib, 1, lib.pdfium.addFunction(writeBlock, 'iiii')), 0);
  return Buffer.concat(blocks);
}
