import { posix } from 'node:path';

import { decodeXML } from 'entities';

import { textCell } from '../textCell';
import type { ReadPart } from './archive';
import { isTrue } from './xml';

export interface SheetEntry {
  name: string;
  hidden: boolean;
  part: string;
}

/** The parts that `part` points to; '' stands for the archive itself. */
async function readRelations(readPart: ReadPart, part: string) {
  const { dir, base } = posix.parse(part);
  const relations: { id?: string; type: string; part: string }[] = [];
  await readPart(posix.join(dir, '_rels', `${base}.rels`), {
    open(name, attributes) {
      if (name !== 'Relationship') return;
      const { Id, Type = '', Target = '' } = attributes();
      const target = posix.resolve('/', dir, decodeXML(Target)).slice(1);
      relations.push({ id: Id, type: posix.basename(Type), part: target });
    },
  });
  return relations;
}

async function readSheetList(readPart: ReadPart, part: string) {
  const sheets: { name: string; id?: string; hidden: boolean }[] = [];
  let startsIn1904 = false;
  await readPart(part, {
    open(name, attributes) {
      if (name === 'workbookPr') startsIn1904 ||= isTrue(attributes().date1904);
      if (name !== 'sheet') return;
      const all = attributes();
      sheets.push({
        name: textCell(decodeXML(all.name ?? '')) ?? `Sheet ${sheets.length + 1}`,
        id: Object.entries(all).find(([key]) => key.endsWith(':id'))?.[1],
        hidden: /hidden/i.test(all.state ?? ''),
      });
    },
  });
  return { sheets, startsIn1904 };
}

/** A workbook's worksheets, and the parts of the archive that their cells refer to. */
export async function readContents(readPart: ReadPart) {
  const roots = await readRelations(readPart, '');
  const main = roots.find(({ type }) => type === 'officeDocument')?.part ?? 'xl/workbook.xml';
  const relations = await readRelations(readPart, main);
  const { sheets, startsIn1904 } = await readSheetList(readPart, main);
  return {
    sheets: sheets.flatMap(({ name, id, hidden }): SheetEntry[] => {
      const relation = relations.find((each) => each.id === id && each.type === 'worksheet');
      return relation ? [{ name, hidden, part: relation.part }] : [];
    }),
    stringsPart: relations.find(({ type }) => type === 'sharedStrings')?.part,
    stylesPart: relations.find(({ type }) => type === 'styles')?.part,
    startsIn1904,
  };
}
