import type { CalcRevision } from '@quoin/contract/calculations';
import type { Project } from '@quoin/contract/projects';
import type { Pages } from '../../pdf/pages';
import { small } from '../../pdf/style';
import { drawTitleBlock, projectTitle, writeTime } from '../../pdf/titleBlock';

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
