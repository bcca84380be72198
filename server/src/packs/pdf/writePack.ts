import { DISCLAIMER } from '@quoin/contract/calculations';
import { describeWarnings, packName } from '@quoin/contract/packRules';
import { drawReport } from '../../calculations/report/writeReport';
import type { Pages } from '../../pdf/pages';
import { renderPdf } from '../../pdf/renderPdf';
import { COLOURS, small } from '../../pdf/style';
import type { Entry, PackContent } from './content';
import { drawContents } from './contents';
import { drawCover } from './cover';
import { drawLoadPath } from './loadPath';
import { drawChanges, drawMembers } from './overview';

/** Of the time that a pack takes. The rest goes on drawing its pages. */
const LAYOUT_SHARE = 0.5;

const bookmarkOf = ({ place, title }: Entry) => `${place}. ${title}`;

/** The sections that come before the reports. */
function sectionsOf({ pack, earlierIssues, entries }: PackContent) {
  const earlier = earlierIssues.find(({ id }) => id === pack.supersedes);
  const hasLinks = entries.some(({ revision }) => revision.links.length > 0);
  return [
    { title: 'Summary of members', draw: drawMembers, isOnNewPage: false },
    earlier && {
      title: `Changes since issue ${earlier.issue}`,
      draw: drawChanges,
      isOnNewPage: true,
    },
    hasLinks && { title: 'Load path', draw: drawLoadPath, isOnNewPage: true },
  ].flatMap((section) => section || []);
}

function drawFront(pages: Pages, content: PackContent) {
  const sections = sectionsOf(content);
  drawCover(pages, content);
  pages.turn();
  pages.heading('Contents');
  drawContents(pages, [
    ...sections.map(({ title }) => ({ bookmark: title, place: '', title, remark: '' })),
    ...content.entries.map((entry) => ({
      bookmark: bookmarkOf(entry),
      place: String(entry.place),
      title: entry.title,
      remark: [
        small(`${entry.typeName}, revision ${entry.number}\n`),
        { ...small(describeWarnings(entry.warnings)), colour: COLOURS.warning },
      ],
    })),
  ]);
  for (const { title, draw, isOnNewPage } of sections) {
    if (isOnNewPage) pages.turn();
    pages.heading(title);
    draw(pages, content);
  }
}

function drawEntry(pages: Pages, { firm, project }: PackContent, entry: Entry) {
  const { place, title, number, warnings } = entry;
  pages.startPart(bookmarkOf(entry), {
    header: [`No. ${place}, revision ${number} · `, title],
    notice: warnings.length > 0 ? `When issued: ${describeWarnings(warnings)}` : undefined,
  });
  drawReport(pages, { ...entry, firm, project, isOutOfDate: warnings.includes('outOfDate') });
}

/** As it goes, it sets `progress[0]` from 0 to 1. */
export function writePack({ content, progress }: { content: PackContent; progress: Float32Array }) {
  const { project, pack, entries } = content;
  const frame = {
    title: `${pack.title}: ${packName(pack)}`,
    project,
    header: pack.title,
    footer: `${packName(pack)} · ${DISCLAIMER}`,
  };

  function layOut(pages: Pages) {
    drawFront(pages, content);
    for (const entry of entries) {
      drawEntry(pages, content, entry);
      progress[0] = (LAYOUT_SHARE * entry.place) / entries.length;
    }
  }

  return renderPdf(frame, layOut, (drawn) => {
    progress[0] = LAYOUT_SHARE + (1 - LAYOUT_SHARE) * drawn;
  });
}
