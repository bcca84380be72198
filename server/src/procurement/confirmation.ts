import { createHash } from 'node:crypto';
import type { ImportReport } from '@quoin/contract/imports';
import { conflict } from '../http/errors';

/** A dry run's report, with the token that stands for its effect. */
export function toPreview<Report extends ImportReport>(report: Report, effect: unknown): Report {
  return { ...report, confirm: createHash('sha256').update(JSON.stringify(effect)).digest('hex') };
}

/** Stops an import whose effect is no longer the one that was previewed. */
export function requireAsPreviewed(confirm: string | undefined, preview: () => ImportReport) {
  const fresh = confirm === undefined ? undefined : preview();
  if (!fresh || fresh.confirm === confirm) return;
  throw conflict(
    'The project has changed since this preview, so nothing was imported. Check the new preview.',
    fresh,
  );
}
