import { tooLarge } from '../../../http/errors';
import { IMPORT_LIMITS } from '../../limits';
import { textCell } from '../textCell';
import type { ReadPart } from './archive';
import type { XmlListener } from './xml';

/** Gathers the value of a cell or a shared string from its runs, without their phonetic guides. */
export class ValueText implements XmlListener {
  private raw = '';
  private inValue = false;
  private inPhonetics = false;

  open(element: string): void {
    if (element === 'rPh') this.inPhonetics = true;
    this.inValue = (element === 'v' || element === 't') && !this.inPhonetics;
  }

  text(text: string): void {
    if (this.inValue) this.raw += text;
  }

  close(element: string): void {
    this.inValue = false;
    if (element === 'rPh') this.inPhonetics = false;
  }

  /** What has been gathered since the last call. */
  take(): string {
    const { raw } = this;
    this.raw = '';
    return raw;
  }
}

/** Workbooks write a control character as _x000D_. */
const unescaped = (raw: string) =>
  raw.replace(/_x([0-9A-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

export function workbookText(raw: string): string | undefined {
  const text = textCell(raw.includes('_x') ? unescaped(raw) : raw);
  // A slice of a string keeps the whole alive, which here would be all the workbook's XML.
  return text && Buffer.from(text).toString();
}

export async function readSharedStrings(readPart: ReadPart, part: string) {
  const strings: (string | undefined)[] = [];
  const value = new ValueText();
  await readPart(part, {
    open: (element) => value.open(element),
    text: (text) => value.text(text),
    close(element) {
      value.close(element);
      if (element === 'si' && strings.push(workbookText(value.take())) > IMPORT_LIMITS.cells) {
        throw tooLarge('The workbook holds too much text. Remove the sheets that are not needed.');
      }
    },
  });
  return strings;
}
