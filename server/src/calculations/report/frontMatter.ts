import { formatUtilisation, governingCheck } from '@quoin/contract/calcChecks';
import type { CalcCheck, CalcRevision } from '@quoin/contract/calculations';
import type { Project } from '@quoin/contract/projects';
import type { Pages } from '../../pdf/pages';
import { SIZES, small } from '../../pdf/style';
import { drawTitleBlock, projectTitle, writeTime } from '../../pdf/titleBlock';
import { verdictStyle } from './spans';

const ROOM_TO_SIGN = '\n\n';

export function drawTitle(pages: Pages, title: string, project: Project, revision: CalcRevision) {
  const { scope, number, authorName, createdAt, note } = revision;
  drawTitleBlock(pages, {
    kind: 'Calculation report',
    title,
    subtitle: `${scope.name} · ${scope.standard}`,
    facts: {
      Project: projectTitle(project),
      Revision: String(number),
      Author: authorName,
      Date: writeTime(createdAt),
      Note: note,
      'Checked by': ROOM_TO_SIGN,
    },
  });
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
  pages.place(verdict, { x: left + 18, y: y + 11.5, width });
  const summary = typesetter.lines([{ text: `${count}\n`, font: 'semibold' }, governs], width);
  pages.place(summary, { x: left + 74, y: y + 7, width });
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
