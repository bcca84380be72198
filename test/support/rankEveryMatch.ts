import { CostBook } from '@quoin/server/costs/models';
import { vocabularyOf } from '@quoin/server/costs/search/bookWords';
import { BAND_GAP } from '@quoin/server/costs/search/conditions';
import { openBook } from '@quoin/server/costs/search/openBook';
import { toTiers } from '@quoin/server/costs/search/tiers';
import { bookKey } from '@quoin/server/costs/search/words';
import { runSql } from '@quoin/server/db/sql';
import type { Sequelize } from 'sequelize';

/** The codes that a search should give first, found the slow way: grade every match, then sort. */
export async function rankEveryMatch(
  db: Sequelize,
  bookId: string,
  { q, unit = '', category = '' }: { q: string; unit?: string; category?: string },
  limit: number,
) {
  const { number, bands } = await CostBook.findByPk(bookId, { rejectOnEmpty: true });
  const tiers = toTiers(q, await vocabularyOf({ db }, await openBook({ db }, { bookId })));
  const probes = tiers.flatMap((tier) => bands.map((band) => tier.replaceAll(BAND_GAP, band)));
  const rows = await runSql<{ code: string }>(
    { db },
    `WITH graded AS (
       SELECT ordinal, (at - 1) / $bands AS tier, word_count
       FROM unnest($probes::tsquery[]) WITH ORDINALITY probes (probe, at)
       JOIN cost_entries ON lexemes @@ probe
       UNION ALL
       SELECT ordinal, -1, 0 FROM cost_items WHERE book_id = $bookId AND code_key ^@ $key
     ), best AS (SELECT ordinal, min(tier) AS tier, min(word_count) AS words FROM graded GROUP BY 1)
     SELECT code FROM best JOIN cost_items USING (ordinal)
     WHERE book_id = $bookId AND $unit IN ('', unit_key) AND $category IN ('', category_key)
     ORDER BY tier, CASE WHEN tier < 0 THEN ARRAY[code_key, code] END, words, ordinal LIMIT $limit`,
    {
      bookId,
      probes,
      bands: bands.length,
      key: bookKey(number, q),
      unit: unit && bookKey(number, unit),
      category: category && bookKey(number, category),
      limit,
    },
  );
  return rows.map(({ code }) => code);
}
