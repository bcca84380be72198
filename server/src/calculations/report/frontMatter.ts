import { formatUtilisation, governingCheck } from '@quoin/contract/calcChecks';
import type { CalcCheck, CalcRevision } from '@quoin/contract/calculations';
import type { Project } from '@quoin/contract/projects';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES } from '../../pdf/style';
import { drawTable } from '../../pdf/table';
import { small, verdictStyle } from './spans';

const SAVED_AT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export function drawTitleBlock(
  pages: Pages,
  title: string,
  project: Project,
  revision: CalcRevision,
) {
  const { scope, number, authorName, createdAt, note } = revision;
  pages.paragraph({ text: 'Calculation report', font: 'semibold', colour: COLOURS.accent });
  pages.title(title);
  pages.paragraph({ text: `${scope.name} · ${scope.standard}`, colour: COLOURS.muted });
  pages.space(10);
  pages.rule();
  const facts = {
    Project: `${project.code} · ${project.name}`,
    Revision: String(number),
    Author: authorName,
    Date: `${SAVED_AT.format(new Date(createdAt))} UTC`,
    Note: note,
    'Checked by': '\n\n',
  };
  const rows = Object.entries(facts).map(([label, value]) => ({
    cells: [{ text: label, colour: COLOURS.muted }, value],
  }));
  drawTable(pages, [{ width: 70 }, {}], rows);
}

const VERDICT_HEIGHT = 40;

export function drawVerdict(pages: Pages, checks: CalcCheck[]) {
  const { label, utilisation, pass } = governingCheck(checks);
  const { word, colour, band } = verdictStyle(pass);
  const failing = checks.filter((check) => !check.pass).length;
  const count = pass ? 'Every check passes.' : `Failing checks: ${failing} of ${checks.length}.`;
  const governs = `Governing check: ${label}, at a utilisation of ${formatUtilisation(utilisation)}.`;

  pages.space(12);
  pages.reserve(VERDICT_HEIGHT);
  pages.band(VERDICT_HEIGHT, band);
  const { typesetter, left, width, y } = pages;
  const verdict = typesetter.lines(
    { text: word, font: 'semibold', size: SIZES.heading, colour },
    width,
  );
  typesetter.draw(verdict, { x: left + 18, y: y + 11.5, width });
  const summary = typesetter.lines([{ text: `${count}\n`, font: 'semibold' }, governs], width);
  typesetter.draw(summary, { x: left + 74, y: y + 7, width });
  pages.space(VERDICT_HEIGHT);
}

export function drawScope(pages: Pages, { scope, typeVersion }: CalcRevision) {
  pages.heading('Assumptions');
  pages.bullets(scope.assumptions);
  pages.heading('Not checked');
  pages.bullets(scope.notChecked);
  pages.space(4);
  pages.paragraph(
    small(
      `Worked by Quoin: ${scope.name}, version ${typeVersion}. ` +
        'Clause numbers have not been compared with licensed copies of the standards.',
    ),
  );
}
