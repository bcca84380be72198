import { searchRows, searchTextOf } from '@quoin/contract/rowSearch';
import type { Findable } from '@/sync/findable';
import type { Area, Workspace } from '@/sync/workspace';

export interface FoundKind {
  heading: string;
  records: (Findable & { text: string })[];
}

function withText(record: Findable) {
  const { code = '', title, detail = null } = record;
  return { ...record, text: searchTextOf({ ref: code, section: detail, description: title }) };
}

/** Reads what the phone holds of a project once, so that typing reads nothing. */
export function gatherRecords(areas: Area[], workspace: Workspace, projectId: string) {
  const kinds = areas.flatMap(({ search = {} }) => Object.entries(search));
  return Promise.all(
    kinds.map(async ([heading, list]): Promise<FoundKind> => ({
      heading,
      records: (await list(workspace, projectId)).map(withText),
    })),
  );
}

/** In each kind, a code that fits comes first, then the phrase, then its words in any order. */
export function findRecords(kinds: FoundKind[], search: string): FoundKind[] {
  if (search.trim() === '') return [];
  return kinds
    .map(({ heading, records }) => {
      const { exact, loose } = searchRows(records, search, ({ text }) => text);
      return { heading, records: exact.concat(loose) };
    })
    .filter(({ records }) => records.length > 0);
}
