import { runSql, type Connection } from '../db/sql';
import { SUPERSEDED_BY } from './revisions';
import { excerptOf, patternsOf, termsOf } from './words';

const MOST_TERMS = 12;
const MOST_PASSAGES = 4;

/** Words that frame a question, and say nothing of what is sought. */
const FRAMING = new Set(
  termsOf(
    `a about an and any are at be can do document documents does drawing drawings find for from has
     have how i in is it me mention mentions my of on or our page pages say says sheet show shows
     tell that the there this to us was we what when where which who why with you`,
  ),
);

interface Row {
  documentId: string;
  page: number;
  title: string;
  number: string;
  revision: string;
  isSuperseded: boolean;
  text: string | null;
  /** The places in the list of terms of those that the page has, the rarest first. */
  places: number[];
}

/** The pages that best fit a question in plain words. A rare word counts for more than a common one. */
export async function findPassages(scope: Connection & { projectId: string }, question: string) {
  const terms = termsOf(question)
    .filter((term) => !FRAMING.has(term))
    .slice(0, MOST_TERMS);
  const rows = await runSql<Row>(
    scope,
    `WITH hits AS (
       SELECT document_id, page, term.place, count(*) OVER (PARTITION BY term.place) AS pages,
         own.words LIKE pattern AS is_in_text
       FROM documents JOIN document_pages own ON document_id = documents.id
       JOIN unnest($patterns::text[]) WITH ORDINALITY term (pattern, place)
         ON own.words LIKE pattern OR documents.words LIKE pattern
       WHERE project_id = $projectId AND NOT archived
     ), ranked AS (
       SELECT document_id, page, sum(1 / sqrt(pages::numeric)) AS fit,
         array_agg(place::integer ORDER BY is_in_text DESC, pages) AS places
       FROM hits GROUP BY document_id, page ORDER BY fit DESC, page LIMIT 100
     )
     SELECT document_id AS "documentId", page, title, number, revision, text, places,
       ${SUPERSEDED_BY} IS NOT NULL AS "isSuperseded"
     FROM ranked JOIN document_pages USING (document_id, page) JOIN documents ON id = document_id
     ORDER BY fit DESC, "isSuperseded", position DESC, page LIMIT ${MOST_PASSAGES}`,
    { projectId: scope.projectId, patterns: patternsOf(terms) },
  );
  return rows.map(({ text, places: [rarest = 1], ...passage }) => ({
    ...passage,
    excerpt: excerptOf(text ?? '', [terms[rarest - 1]!]),
  }));
}

export type Passage = Awaited<ReturnType<typeof findPassages>>[number];
