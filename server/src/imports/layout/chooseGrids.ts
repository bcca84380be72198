import { ALL_SHEETS, type ImportOptions } from '@quoin/contract/imports';

import { readSheets } from '../files/readSheets';
import type { SheetsOfFile } from '../files/sheet';
import { askSheet, quoted, quotedList, unreadable } from '../refusals';
import type { Grid } from './grid';
import { findGrid, headerlessGrid } from './header';

export type OpenedFile = SheetsOfFile & { grids: Grid[] };

/** Applies each test in turn, unless it would leave nothing. */
export function narrowed(
  grids: Grid[],
  ...tests: ((grid: Grid, rivals: Grid[]) => boolean)[]
): Grid[] {
  return tests.reduce((left, test) => {
    const passed = left.filter((grid) => test(grid, left));
    return passed.length > 0 ? passed : left;
  }, grids);
}

function askWhichTable(grids: Grid[]) {
  const names = grids.map(({ sheet }) => sheet.name ?? '');
  return askSheet(
    `More than one sheet holds a table. Choose a sheet from ${quotedList(names)}, or ${ALL_SHEETS} for all of them.`,
    names,
    { value: ALL_SHEETS, label: `All ${names.length} of these sheets` },
  );
}

/** Opens a file and finds the tables to read. `likeliest` keeps those of the kind wanted. */
export async function chooseGrids(
  path: string,
  options: ImportOptions,
  likeliest: (grids: Grid[]) => Grid[],
): Promise<OpenedFile> {
  const sheet = options.sheet === ALL_SHEETS ? undefined : options.sheet;
  const file = await readSheets(path, { ...options, sheet });
  const { sheets } = file;
  const only = { sheet: sheets.length === 1 ? sheets[0]?.name : null };
  if (sheets.every(({ rows }) => rows.length === 0)) {
    throw unreadable(only.sheet ? `Sheet ${quoted(only.sheet)} is empty.` : 'The file is empty.');
  }
  const givenHeadings = Object.values(options.columns ?? {}).flatMap((given) =>
    Array.isArray(given) ? given.map(({ column }) => column) : (given ?? []),
  );
  const headed = sheets.flatMap((each) => findGrid(each, givenHeadings) ?? []);
  const found = headed.length > 0 ? headed : sheets.flatMap((each) => headerlessGrid(each) ?? []);
  if (found.length === 0) {
    throw unreadable(
      `No header row was found${only.sheet ? ` in sheet ${quoted(only.sheet)}` : ''}. Put a row of column headings, such as Description, Unit and Rate, above the items.`,
    );
  }

  const grids =
    found.length > 1 ? likeliest(narrowed(found, ({ body }) => body.length > 0)) : found;
  if (grids.length > 1 && options.sheet === undefined) throw askWhichTable(grids);
  return { ...file, grids };
}
