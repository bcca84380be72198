import { posix } from 'node:path';
import { importQuestionSchema, type ImportField, type ImportReport } from '@quoin/contract/imports';
import { Router } from 'express';
import { ApiError } from '../../http/errors';
import type { Route } from '../../http/route';
import { IMPORT_LIMITS, MEGABYTE } from '../../imports/limits';
import { readInPool } from '../../imports/readInPool';
import type { Spot } from '../../imports/refusals';
import * as readers from '../../imports/tasks';
import type { StagedFile } from '../models';
import { page, type Audience, type Outcome } from '../page';
import { queryString } from '../paging';
import type { Visit } from '../visit';
import { answerForm } from './answerForm';
import { fingerprint, readAnswers, toImportFields } from './answers';
import { rowLists } from './rowTicks';
import { fileOf, findStagedFile, markImported, stageFile } from './stagedFiles';

interface ImportKind<Admitted extends Visit, Report> {
  path: string;
  audience: Audience<Admitted>;
  /** One template in import/ serves both steps. */
  view: string;
  route: Route<Report>;
  /** The columns that such a file can have. */
  fields: readonly ImportField[];
  /** The route's `:id`. */
  target(visit: Admitted): string;
  load(visit: Admitted): object | Promise<object>;
  outcome(visit: Admitted, report: Report): Outcome;
}

const CHANGED_SINCE_PREVIEW =
  'Your changes are applied to this preview. Nothing is stored yet: check it, then import.';

/** Two pages: one takes a file, and the other previews it until the user confirms the import. */
export function importPages<Admitted extends Visit, Report extends ImportReport>(
  kind: ImportKind<Admitted, Report>,
) {
  const shared = { audience: kind.audience, view: `import/${kind.view}` };

  function send(visit: Admitted, staged: StagedFile, more: object) {
    const file = fileOf(visit.services.settings, staged);
    const fields = { ...toImportFields(staged.answers), ...more };
    return visit.call(kind.route, kind.target(visit), { receive: async () => ({ file, fields }) });
  }

  async function dryRun(visit: Admitted, staged: StagedFile) {
    try {
      const report = await send(visit, staged, { dryRun: 'true' });
      const form = answerForm(kind.fields, staged.answers, report);
      return { ...form, report, ...rowLists(report) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { data: question } = importQuestionSchema.safeParse(error.details.question);
      const { path } = fileOf(visit.services.settings, staged);
      const { sheet, row } = error.details as Spot;
      const { encoding } = staged.answers.options;
      const excerpt = row
        ? await readInPool(visit, readers.excerpt, path, { sheet, row, encoding })
        : null;
      const form = answerForm(kind.fields, staged.answers, {
        question,
        letters: question && question.option !== 'rows' ? [] : excerpt?.letters,
      });
      // The message ends by listing the choices, for callers that have no page to show them on.
      const cause = error.message.replace(/^(.+[.?]) Choose .+$/s, '$1');
      return { ...form, excerpt, ...(question ? { question, cause } : { error: error.body }) };
    }
  }

  const choose = page({
    ...shared,
    path: kind.path,
    load: async (visit, typed) => ({
      ...(await kind.load(visit)),
      values: typed ?? visit.query,
      megabytes: IMPORT_LIMITS.bytes / MEGABYTE,
    }),
    upload: {
      maxBytes: IMPORT_LIMITS.bytes,
      async submit(visit, typed, file) {
        const { id } = await stageFile(visit, file, readAnswers(typed));
        return { to: `${visit.address}/${id}` };
      },
    },
  });

  const preview = page({
    ...shared,
    path: `${kind.path}/:fileId`,
    async load(visit, typed) {
      const staged = await findStagedFile(visit);
      const trial = staged.importedTo ? {} : await dryRun(visit, staged);
      const { name, packageName } = staged.answers.options;
      const restart = posix.dirname(visit.address) + queryString({ name, packageName });
      return {
        ...(await kind.load(visit)),
        ...trial,
        ...(typed && { values: typed }),
        staged,
        restart,
      };
    },
    async submit(visit, typed) {
      const staged = await findStagedFile(visit);
      if (staged.importedTo) return { to: staged.importedTo };

      const answers = readAnswers(typed, staged.answers);
      await staged.update({ answers });
      if (typed.intent !== 'import') return { to: visit.address };
      if (typed.previewed !== fingerprint(answers)) {
        return { to: visit.address, notice: CHANGED_SINCE_PREVIEW };
      }
      const { acceptDifference, skipUnmatched, confirm } = typed;
      const report = await send(visit, staged, { acceptDifference, skipUnmatched, confirm });
      const outcome = kind.outcome(visit, report);
      await markImported(staged, outcome.to);
      return outcome;
    },
  });

  return Router().use(choose, preview);
}
