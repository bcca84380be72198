import type { CalcRevision } from '@quoin/contract/calculations';
import type { Project } from '@quoin/contract/projects';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES, small } from '../../pdf/style';
import { projectTitle, writeTime } from '../../pdf/titleBlock';
import type { Text } from '../../pdf/typesetter';
import { across, gap, put, ruled, stacked, words, type Cell } from './blocks';

interface Titled {
  project: Project;
  title: string;
  revision: CalcRevision;
}

const UNCHECKED = [
  { text: 'Unchecked\n', font: 'semibold', colour: COLOURS.warning },
  small('Nobody has signed off this revision'),
] satisfies Text;

export function drawTitle(pages: Pages, { project, title, revision }: Titled) {
  const { scope, number, authorName, createdAt, checkedByName, checkedAt, note } = revision;
  const { width } = pages;
  const fact = (label: string, value: Text) => words(pages, [small(`${label}\n`), value].flat());
  const signed = (name: string, at: string) => [name, small(`\n${writeTime(at)}`)];
  const facts = [
    fact('Project', projectTitle(project)),
    fact('Revision', String(number)),
    fact('Prepared by', signed(authorName, createdAt)),
    fact('Checked by', checkedByName && checkedAt ? signed(checkedByName, checkedAt) : UNCHECKED),
  ];

  pages.title(title);
  pages.paragraph({ text: `${scope.name} · ${scope.standard}`, colour: COLOURS.muted });
  pages.space(5);
  pages.rule();
  put(pages, ruled(pages, across([width - 314, 44, 135, 135], facts), width, 3));
  put(
    pages,
    ruled(pages, words(pages, [small('Note  '), note.replace(/\s+/g, ' ')])(width), width, 3),
  );
}

function bulleted(pages: Pages, title: string, items: string[]): Cell {
  const plain = (text: string) => words(pages, { text, size: SIZES.working });
  return (width) =>
    stacked(
      words(pages, { text: title, font: 'semibold' })(width),
      ...items.flatMap((item) => [gap(1), across([9, width - 9], ['•', item].map(plain), 0)]),
    );
}

export function drawScope(pages: Pages, { scope, typeVersion }: CalcRevision) {
  const lists = [
    bulleted(pages, 'Assumptions', scope.assumptions),
    bulleted(pages, 'Not checked', scope.notChecked),
  ];
  const caveat = small(
    `Worked by Quoin: ${scope.name}, version ${typeVersion}. ` +
      'Clause numbers have not been compared with licensed copies of the standards.',
  );
  const block = stacked(
    across([0.62 * pages.width, 0.38 * pages.width], lists, 16),
    gap(4),
    words(pages, caveat)(pages.width),
  );
  pages.heading('Scope', block.height);
  put(pages, block);
}
