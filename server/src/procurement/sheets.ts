import type { Page } from '@quoin/contract/common';
import type { PackageSummary } from '@quoin/contract/packages';
import type { QuotationSummary } from '@quoin/contract/quotations';
import { runSql, type Connection } from '../db/sql';
import { KEY_LIFE_DAYS } from '../http/idempotency';
import { LongReply, openObject } from '../http/longReply';
import type { Comparison } from './levelling/comparison';

// A sheet is the JSON of a package's lines, or of one quotation's prices, stored under its digest.
// It never changes, so an award or a repeated request keeps its rates by naming their sheets.

const READ_AT_ONCE_BYTES = 512 * 1024;

export const digestsOf = ({ linesDigest, marksDigest, quotations }: Omit<Comparison, 'bytes'>) => [
  linesDigest,
  marksDigest,
  ...quotations.map(({ pricesDigest }) => pricesDigest),
];

/** Stores the new sheets, and notes which of the package's others are no longer in use. */
export async function keepSheets(
  connection: Required<Connection>,
  packageId: string,
  sheets: Map<string, string>,
  inUse: string[],
) {
  for (const [digest, body] of sheets) {
    await runSql(
      connection,
      `INSERT INTO package_sheets (digest, package_id, body) VALUES ($1, $2, $3)
       ON CONFLICT (digest) DO UPDATE SET unused_since = NULL`,
      [digest, packageId, body],
    );
  }
  await runSql(
    connection,
    `UPDATE package_sheets SET unused_since = now()
     WHERE package_id = $1 AND unused_since IS NULL AND digest <> ALL($2)`,
    [packageId, inUse],
  );
}

export async function keepSheetsForGood(connection: Required<Connection>, digests: string[]) {
  const sql = 'UPDATE package_sheets SET is_awarded = true WHERE digest = ANY($1)';
  await runSql(connection, sql, [digests]);
}

export async function sweepSheets(connection: Connection) {
  await runSql(
    connection,
    'DELETE FROM package_sheets WHERE NOT is_awarded AND unused_since < now() - make_interval(days => $1)',
    [KEY_LIFE_DAYS + 1],
  );
}

/** Gives these sheets in order, and holds only a few of them at a time. */
export async function* readSheets(connection: Connection, digests: string[]) {
  for (let start = 0; start < digests.length;) {
    const batch = await runSql<{ body: string | null }>(
      connection,
      `SELECT body FROM (
         SELECT place, body, sum(octet_length(body)) OVER (ORDER BY place) - octet_length(body) AS before
         FROM unnest($1::text[]) WITH ORDINALITY AS wanted (digest, place)
         LEFT JOIN package_sheets USING (digest)
       ) sized WHERE coalesce(before, 0) < $2 ORDER BY place`,
      [digests.slice(start), READ_AT_ONCE_BYTES],
    );
    for (const { body } of batch) {
      if (body === null) throw new Error('A package’s sheet is missing.');
      start++;
      yield body;
    }
  }
}

export async function readSheetTexts(connection: Connection, digests: string[]) {
  const texts: string[] = [];
  for await (const text of readSheets(connection, digests)) texts.push(text);
  return texts;
}

export async function readSheet<Content>(connection: Connection, digest: string) {
  const [text = ''] = await readSheetTexts(connection, [digest]);
  return JSON.parse(text) as Content;
}

/** JSON text, or a sheet whose fields go in its place. */
type Piece = string | { digest: string };

const listOf = (items: Piece[][]): Piece[] => [
  '[',
  ...items.flatMap((item, index) => (index > 0 ? [',', ...item] : item)),
  ']',
];

// A write that release 1.1.0 stored is repeated with its first reply, which holds its own lines.
const isWhole = (summary: object) => 'lines' in summary;

function quotationPieces(quotation: QuotationSummary): Piece[] {
  if (isWhole(quotation)) return [JSON.stringify(quotation)];
  return [openObject(quotation), { digest: quotation.pricesDigest }, '}'];
}

function packagePieces(summary: PackageSummary): Piece[] {
  if (isWhole(summary)) return [JSON.stringify(summary)];
  const { quotations, ...own } = summary;
  const all = listOf(quotations.map(quotationPieces));
  return [openObject(own), { digest: own.marksDigest }, ',"quotations":', ...all, '}'];
}

function replyOf<Brief>({ db }: Connection, brief: Brief, pieces: Piece[]) {
  return new LongReply(brief, async function* () {
    const digests = pieces.flatMap((piece) => (typeof piece === 'string' ? [] : piece.digest));
    const sheets = readSheets({ db }, digests);
    for (const piece of pieces) {
      yield typeof piece === 'string' ? piece : String((await sheets.next()).value).slice(1, -1);
    }
  });
}

export const wholeQuotation = (connection: Connection) => (summary: QuotationSummary) =>
  replyOf(connection, summary, quotationPieces(summary));

export const wholePackage = (connection: Connection) => (summary: PackageSummary) =>
  replyOf(connection, summary, packagePieces(summary));

export const wholePackages = (connection: Connection) => (page: Page<PackageSummary>) => {
  const { items, ...rest } = page;
  const pieces = [openObject(rest), '"items":', ...listOf(items.map(packagePieces)), '}'];
  return replyOf(connection, page, pieces);
};
