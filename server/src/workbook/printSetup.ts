import type { Feature } from 'write-excel-file/node';
import {
  appendMarkupInsideElement,
  findElement,
  getSelfClosingTagMarkup,
  insertElementMarkupAccordingToOrderOfSiblings,
  replaceElement,
} from 'write-excel-file/utility';

const SHEET = 'xl/worksheets/sheet{id}.xml';

function fitToPageWidth(xml: string) {
  const setup = findElement(xml, 'pageSetup')!;
  const anyLength = { ...setup.openingTagAttributes, fitToHeight: 0 };
  return insertElementMarkupAccordingToOrderOfSiblings(
    replaceElement(xml, setup, getSelfClosingTagMarkup('pageSetup', anyLength)),
    SHEET,
    'worksheet',
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
  );
}

/** Prints each sheet one page wide, and the first with its headings on every page. */
export function printSetup<Content>(sheet: string, headingRow: number): Feature<Content> {
  const range = `'${sheet}'!$${headingRow}:$${headingRow}`;
  const titles = `<definedName name="_xlnm.Print_Titles" localSheetId="0">${range}</definedName>`;
  const repeatHeadings = (xml: string) =>
    appendMarkupInsideElement(xml, findElement(xml, 'definedNames')!, titles);

  return {
    files: {
      transform: {
        [SHEET]: { transform: fitToPageWidth },
        'xl/workbook.xml': { transform: repeatHeadings },
      },
    },
  };
}
