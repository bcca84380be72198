import type { DocumentsQuery, FoundDocument } from '@quoin/contract/documents';
import { z } from 'zod';
import { runSql, type Connection } from '../db/sql';
import { readCursor, toPage } from '../http/paging';
import { readDocuments } from './documents';
import { excerptOf, patternsOf, termsOf } from './words';

const MATCHES_GIVEN = 5;
/** Each result brings whole pages of text, from which its excerpts are cut. */
const MOST_FOUND_AT_ONCE = 50;

interface Row {
  id: string;
  position: number;
  matchingPages: number;
  matches: { page: number; text: string }[];
}

export async function listDocuments(
  connection: Connection,
  projectId: string,
  query: DocumentsQuery,
) {
  const terms = termsOf(query.q ?? '');
  if (query.q && terms.length === 0) return { items: [], nextCursor: null };
  const limit = query.q ? Math.min(query.limit, MOST_FOUND_AT_ONCE) : query.limit;
  const rows = await runSql<Row>(
    connection,
    `SELECT id, position, cardinality(found) AS "matchingPages",
       ARRAY(
         SELECT json_build_object('page', page, 'text', text) FROM document_pages
         WHERE document_id = id AND page = ANY(found[1:${MATCHES_GIVEN}]) ORDER BY page
       ) AS matches
     FROM documents, LATERAL (
       SELECT coalesce(array_agg(page ORDER BY page), '{}') AS found FROM document_pages
       WHERE cardinality($patterns::text[]) > 0 AND document_id = id AND words LIKE ALL($patterns)
     ) pages
     WHERE project_id = $projectId AND archived = $archived AND position < $before::int8
       AND (words LIKE ALL($patterns) OR cardinality(found) > 0)
     ORDER BY position DESC LIMIT $limit + 1`,
    {
      projectId,
      patterns: patternsOf(terms),
      archived: query.archived ?? false,
      before: readCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER,
      limit,
    },
  );
  const documents = await readDocuments(
    connection,
    rows.map(({ id }) => id),
  );
  return toPage(
    rows.map((row, index) => ({ ...row, document: documents[index]! })),
    limit,
    ({ position }) => position,
    ({ document, matches, matchingPages }): FoundDocument => ({
      ...document,
      matches: matches.map(({ page, text }) => ({ page, excerpt: excerptOf(text, terms) })),
      matchingPages,
    }),
  );
}
